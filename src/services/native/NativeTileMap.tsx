import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../config/map';
import type { MapCamera } from '../../utils/map/camera';
import type { MapMarker, TileMapProps } from '../device/tileMapView';

const CAMERA_ANIMATION_MS = 350;
const MARKER_TRACKING_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Mounting the Google provider without a key crashes the app on Android. */
export function hasGoogleMapsKey(): boolean {
  const flagsByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsKey as
    Record<string, boolean> | undefined;
  return flagsByPlatform?.[Platform.OS] === true;
}

function convertToNativeCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  // The SDK redraws a tracked marker's bitmap continuously, so tracking stops once the content is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      tracksViewChanges={isTracking}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function NativeTileMap({
  camera,
  markers,
  userPosition,
  onCameraChange,
  onTilesLoaded,
}: TileMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const displayedCameraRef = useRef(camera);
  const [initialCamera] = useState(() => convertToNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady || camera === displayedCameraRef.current) return;
    displayedCameraRef.current = camera;
    const nativeCamera = convertToNativeCamera(camera);
    if (isMotionReduced) mapRef.current?.setCamera(nativeCamera);
    else mapRef.current?.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady, isMotionReduced]);

  async function reportCamera(): Promise<void> {
    // getCamera rejects if the view is unmounted before it answers.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (nativeCamera?.zoom === undefined) return;
    const { center, zoom } = nativeCamera;
    displayedCameraRef.current = { lat: center.latitude, lon: center.longitude, zoom };
    onCameraChange(displayedCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      // The Android toolbar would offer directions to an approximate pin.
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={() => void reportCamera()}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

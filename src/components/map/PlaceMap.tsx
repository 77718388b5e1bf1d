import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { COMMUNITY_CAMERA, USER_POSITION_ZOOM } from '../../config/map';
import { useContent } from '../../services/content/contentQueries';
import type { MapMarker } from '../../services/device/tileMapView';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { PlaceCategory } from '../../utils/content/placeSchema';
import { fitCamera, zoomCamera, type Size } from '../../utils/map/camera';
import { listPlacePoints, listVisiblePins, type MapPin } from '../../utils/map/clusterPlaces';
import { sortByDistance } from '../../utils/places/distance';
import { formatCount } from '../../utils/text/formatCount';
import { CategoryChips } from '../places/CategoryChips';
import { usePositionRequest } from '../places/usePositionRequest';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MAP_HEIGHT, MapPlaceList } from './MapPlaceList';
import { PinSymbol } from './PinSymbol';

type PlaceMapProps = {
  category: PlaceCategory | null;
  onCategoryChange: (category: PlaceCategory | null) => void;
};

/** Used until the first layout event. */
const ESTIMATED_MAP_SIZE: Size = { width: 358, height: 340 };
const MIN_ZOOM_STEP = 0.1;

function describePin({ places, caption, isCluster }: MapPin): string {
  if (places.length === 1) return caption;
  return `${places.length} places ${isCluster ? 'around' : 'at'} ${caption}`;
}

export function PlaceMap({ category, onCategoryChange }: PlaceMapProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { places } = useContent();
  const { userPosition, isLocating, requestPosition, failureBanner } = usePositionRequest();
  const [camera, setCamera] = useState(COMMUNITY_CAMERA);
  const [size, setSize] = useState(ESTIMATED_MAP_SIZE);
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);

  const points = useMemo(
    () => listPlacePoints(places.filter((place) => category === null || place.category === category)),
    [places, category],
  );
  const pins = listVisiblePins(points, camera, size);
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  const listedPlaces =
    selectedPin?.places ??
    sortByDistance(
      pins.flatMap((pin) => pin.places),
      camera,
    );

  function openPin(pin: MapPin): void {
    if (pin.places.length === 1) return router.navigate(`/places/${pin.places[0]?.id}`);
    const fittedCamera = fitCamera(pin.places, size);
    // A cluster that zooming in would not split opens as a list, like places that share a point.
    if (pin.isCluster && fittedCamera.zoom > camera.zoom + MIN_ZOOM_STEP) setCamera(fittedCamera);
    else setSelectedPinId(pin.id);
  }

  const markers = pins.map((pin): MapMarker => ({
    id: [pin.id, category, isDark, pin === selectedPin].join(),
    lat: pin.lat,
    lon: pin.lon,
    caption: pin.caption,
    accessibilityLabel: `Map pin: ${describePin(pin)}`,
    content: <PinSymbol places={pin.places} isSelected={pin === selectedPin} />,
    onPress: () => openPin(pin),
  }));

  return (
    <>
      <View style={styles.categories}>
        <CategoryChips value={category} onChange={onCategoryChange} />
      </View>
      <View style={styles.body}>
        <View
          style={styles.map}
          onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        >
          <MapCanvas
            camera={camera}
            size={size}
            markers={markers}
            userPosition={userPosition}
            onCameraChange={setCamera}
          />
          <MapControls
            isLocating={isLocating}
            onLocate={() =>
              requestPosition((position) => setCamera({ ...position, zoom: USER_POSITION_ZOOM }))
            }
            onZoom={(zoomDelta) => setCamera(zoomCamera(camera, zoomDelta))}
          />
        </View>
        <MapPlaceList
          title={
            selectedPin ? describePin(selectedPin) : `${formatCount(listedPlaces.length, 'place')} in view`
          }
          places={listedPlaces}
          userPosition={userPosition}
          notice={failureBanner}
          onClearSelection={selectedPin && (() => setSelectedPinId(null))}
          onResetCamera={() => setCamera(COMMUNITY_CAMERA)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  categories: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  body: { flex: 1 },
  map: {
    height: MAP_HEIGHT,
    marginHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.primaryMuted,
  },
}));

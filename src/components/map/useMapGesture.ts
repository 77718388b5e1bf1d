import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import type { MapCamera } from '../../utils/map/camera';
import { applyTouchMovement, sampleTouches } from '../../utils/map/touchGesture';

/** A touch that moves less than this many points remains a tap on a pin. */
const DRAG_THRESHOLD = 8;

/** Drag and pinch for the grid. `displayedCamera` follows the fingers; `onCameraChange` runs on release. */
export function useMapGesture(
  camera: MapCamera,
  onCameraChange: (camera: MapCamera) => void,
): { displayedCamera: MapCamera; gestureHandlers: GestureResponderHandlers } {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  const gestureRef = useRef({ camera, sample: sampleTouches([]) });

  function trackTouches({ nativeEvent }: GestureResponderEvent): void {
    const sample = sampleTouches(nativeEvent.touches);
    const previous = gestureRef.current;
    gestureRef.current = { camera: applyTouchMovement(previous.camera, previous.sample, sample), sample };
    setGestureCamera(gestureRef.current.camera);
  }

  function finishGesture(): void {
    onCameraChange(gestureRef.current.camera);
    setGestureCamera(null);
  }

  return {
    displayedCamera: gestureCamera ?? camera,
    gestureHandlers: {
      onStartShouldSetResponderCapture({ nativeEvent }) {
        gestureRef.current = { camera: gestureCamera ?? camera, sample: sampleTouches(nativeEvent.touches) };
        return false;
      },
      onMoveShouldSetResponderCapture({ nativeEvent }) {
        const start = gestureRef.current.sample.center;
        const { center, touchCount } = sampleTouches(nativeEvent.touches);
        return touchCount > 1 || Math.hypot(center.x - start.x, center.y - start.y) > DRAG_THRESHOLD;
      },
      onResponderMove: trackTouches,
      onResponderRelease: finishGesture,
      onResponderTerminate: finishGesture,
    },
  };
}

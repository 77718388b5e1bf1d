import { panCamera, zoomCamera, type MapCamera, type Point } from './camera';

/** `spread` is the distance between the first two touches, or 0 for a single touch. */
type TouchSample = { center: Point; spread: number; touchCount: number };

export function sampleTouches(touches: readonly { pageX: number; pageY: number }[]): TouchSample {
  const [first = { pageX: 0, pageY: 0 }, second = first] = touches;
  return {
    center: { x: (first.pageX + second.pageX) / 2, y: (first.pageY + second.pageY) / 2 },
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    touchCount: touches.length,
  };
}

/** Applies the drag and pinch between two samples. Adding or lifting a finger shifts `center` but is no drag. */
export function applyTouchMovement(
  camera: MapCamera,
  previous: TouchSample,
  current: TouchSample,
): MapCamera {
  if (previous.touchCount !== current.touchCount) return camera;
  const pannedCamera = panCamera(camera, {
    x: previous.center.x - current.center.x,
    y: previous.center.y - current.center.y,
  });
  const isPinch = previous.spread > 0 && current.spread > 0;
  return isPinch ? zoomCamera(pannedCamera, Math.log2(current.spread / previous.spread)) : pannedCamera;
}

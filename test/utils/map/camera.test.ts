import { calculateScaleBar, panCamera, projectToViewport, zoomCamera } from '../../../src/utils/map/camera';
import { applyTouchMovement, sampleTouches } from '../../../src/utils/map/touchGesture';

const CAMERA = { lat: 49.44, lon: 7.7, zoom: 11 };
const SIZE = { width: 400, height: 300 };

function sampleTouchesAt(...xPositions) {
  return sampleTouches(xPositions.map((pageX) => ({ pageX, pageY: 0 })));
}

test('moves the former center up and left after a pan to the southeast', () => {
  const point = projectToViewport(CAMERA, panCamera(CAMERA, { x: 50, y: 20 }), SIZE);

  expect(point).toEqual({ x: expect.closeTo(150), y: expect.closeTo(130) });
});

test('limits the zoom', () => {
  expect([zoomCamera(CAMERA, -20).zoom, zoomCamera(CAMERA, 20).zoom]).toEqual([7, 17]);
});

test('draws 2 miles as 65 points at zoom 11', () => {
  expect(calculateScaleBar(CAMERA)).toEqual({ miles: 2, width: expect.closeTo(65, 0) });
});

test('keeps the ground under a dragging finger', () => {
  const camera = applyTouchMovement(CAMERA, sampleTouchesAt(200), sampleTouchesAt(260));

  expect(projectToViewport(CAMERA, camera, SIZE).x).toBeCloseTo(260);
});

test('zooms in one level when a pinch doubles its spread', () => {
  expect(applyTouchMovement(CAMERA, sampleTouchesAt(150, 250), sampleTouchesAt(100, 300)).zoom).toBe(12);
});

test('does not move when one of two fingers lifts', () => {
  expect(applyTouchMovement(CAMERA, sampleTouchesAt(100, 300), sampleTouchesAt(100))).toEqual(CAMERA);
});

import { projectToViewport } from '../../../src/utils/map/camera';
import { applyTouchMovement, sampleTouches } from '../../../src/utils/map/touchGesture';

const CAMERA = { lat: 49.44, lon: 7.7, zoom: 11 };
const SIZE = { width: 400, height: 300 };

function sampleTouchesAt(...xPositions) {
  return sampleTouches(xPositions.map((pageX) => ({ pageX, pageY: 0 })));
}

test('pans by the distance of a drag', () => {
  const camera = applyTouchMovement(CAMERA, sampleTouchesAt(200), sampleTouchesAt(260));

  expect(projectToViewport(CAMERA, camera, SIZE).x).toBeCloseTo(260);
});

test('zooms in one level when a pinch doubles its spread', () => {
  expect(applyTouchMovement(CAMERA, sampleTouchesAt(150, 250), sampleTouchesAt(100, 300)).zoom).toBe(12);
});

test('does not move when one of two touches ends', () => {
  expect(applyTouchMovement(CAMERA, sampleTouchesAt(100, 300), sampleTouchesAt(100))).toEqual(CAMERA);
});

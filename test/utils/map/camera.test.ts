import { calculateScaleBar, panCamera, projectToViewport, zoomCamera } from '../../../src/utils/map/camera';

const CAMERA = { lat: 49.44, lon: 7.7, zoom: 11 };
const SIZE = { width: 400, height: 300 };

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

import { layOutCaptions } from '../../../src/utils/map/layOutCaptions';

const SIZE = { width: 400, height: 400 };

test('moves a caption above its pin when another pin is below', () => {
  const pins = [
    { x: 100, y: 100, caption: 'Ramstein' },
    { x: 100, y: 150, caption: 'Landstuhl' },
  ];

  expect(layOutCaptions(pins, SIZE).map(({ y }) => y)).toEqual([70, 180]);
});

test('omits a caption that the edge of the map would cut off', () => {
  expect(layOutCaptions([{ x: 395, y: 100, caption: 'Sembach' }], SIZE)).toEqual([]);
});

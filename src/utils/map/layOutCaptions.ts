import type { Point, Size } from './camera';

/** `x` and `y` are the center, in viewport points. */
type Box = Point & Size;
type CaptionBox = Box & { caption: string };

export const PIN_SIZE = 44;
export const MAX_CAPTION_WIDTH = 132;
export const CAPTION_HEIGHT = 16;
/** An estimate, since text cannot be measured before layout. */
const CHARACTER_WIDTH = 6.5;

function hasOverlap(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2
  );
}

function isWithinBounds({ x, y, width, height }: Box, bounds: Size): boolean {
  return (
    x >= width / 2 && y >= height / 2 && x <= bounds.width - width / 2 && y <= bounds.height - height / 2
  );
}

/**
 * Positions each caption below its pin, or else above it. A caption is omitted if it would repeat another,
 * overlap anything or leave `bounds`. Earlier pins take priority.
 */
export function layOutCaptions(pins: readonly (Point & { caption: string })[], bounds: Size): CaptionBox[] {
  const pinBoxes = pins.map(({ x, y }) => ({ x, y, width: PIN_SIZE, height: PIN_SIZE }));
  const captionBoxes: CaptionBox[] = [];
  const offsetY = (PIN_SIZE + CAPTION_HEIGHT) / 2;
  for (const [pinIndex, { x, y, caption }] of pins.entries()) {
    if (captionBoxes.some((box) => box.caption === caption)) continue;
    const width = Math.min(MAX_CAPTION_WIDTH, caption.length * CHARACTER_WIDTH);
    const occupiedBoxes = [...pinBoxes.filter((_, index) => index !== pinIndex), ...captionBoxes];
    const freeBox = [y + offsetY, y - offsetY]
      .map((centerY) => ({ caption, x, y: centerY, width, height: CAPTION_HEIGHT }))
      .find((box) => isWithinBounds(box, bounds) && !occupiedBoxes.some((other) => hasOverlap(box, other)));
    if (freeBox) captionBoxes.push(freeBox);
  }
  return captionBoxes;
}

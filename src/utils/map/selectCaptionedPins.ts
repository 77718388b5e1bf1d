import type { Point, Size } from './camera';

type ProjectedPin = Point & { caption: string };
/** `x` and `y` are the center. */
type Box = Point & Size;

export const PIN_SIZE = 44;
export const MAX_CAPTION_WIDTH = 132;
const CAPTION_HEIGHT = 18;
/** An upper estimate, since text cannot be measured before layout. */
const CHARACTER_WIDTH = 7;

function hasOverlap(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2
  );
}

function getCaptionBox({ x, y, caption }: ProjectedPin): Box {
  const width = Math.min(MAX_CAPTION_WIDTH, caption.length * CHARACTER_WIDTH);
  return { x, y: y + (PIN_SIZE + CAPTION_HEIGHT) / 2, width, height: CAPTION_HEIGHT };
}

/** Returns the pins whose caption fits below them without covering or repeating another. Earlier pins win. */
export function selectCaptionedPins<Pin extends ProjectedPin>(pins: readonly Pin[]): Pin[] {
  const selectedPins: Pin[] = [];
  for (const pin of pins) {
    const box = getCaptionBox(pin);
    const coversPin = pins.some(
      (other) =>
        other !== pin && hasOverlap(box, { x: other.x, y: other.y, width: PIN_SIZE, height: PIN_SIZE }),
    );
    const hasConflict = selectedPins.some(
      (other) => other.caption === pin.caption || hasOverlap(box, getCaptionBox(other)),
    );
    if (!coversPin && !hasConflict) selectedPins.push(pin);
  }
  return selectedPins;
}

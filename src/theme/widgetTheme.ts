import { darkColors, lightColors } from './colors';
import { MIN_TOUCH_SIZE, spacing } from './dimensions';
import { landscape } from './landscape';

type HexColor = `#${string}`;

export type WidgetColors = Record<
  'surface' | 'text' | 'control' | 'onHero' | 'overdue' | 'urgent' | 'normal',
  HexColor
>;

/** [x, y, width, height] in the coordinates of `landscape`. */
type Frame = [number, number, number, number];
type ShapeLayer = { shape: 'ellipse' | 'rectangle' | 'triangle'; fill: string; frames: Frame[] };

/** `overdue`, `urgent` and `normal` are the colors of a task's due status. */
function selectColors(colors: typeof lightColors | typeof darkColors): WidgetColors {
  const { surface, text, control, onHero, danger, accent, textMuted } = colors;
  return { surface, text, control, onHero, overdue: danger, urgent: accent, normal: textMuted };
}

/** `landscape` as primitive shapes, from back to front. The iOS widget runtime cannot draw a path. */
// prettier-ignore
const landscapeLayers: ShapeLayer[] = [
  { shape: 'ellipse', fill: landscape.sun.fill, frames: [[259, 32, 68, 68]] },
  { shape: 'ellipse', fill: '#256B4F', frames: [[90, 96, 330, 150]] },
  { shape: 'triangle', fill: '#C4623F', frames: [[296, 62, 22, 12]] },
  { shape: 'rectangle', fill: '#C4623F', frames: [
    [270, 79, 38, 27], [270, 76, 4, 4], [277, 76, 4, 4], [284, 57, 8, 23],
    [282, 54, 10, 4], [282, 51, 4, 4], [289, 51, 3, 4], [297, 72, 11, 8],
  ] },
  { shape: 'rectangle', fill: '#A04A2D', frames: [[291, 54, 7, 52], [296, 51, 4, 7], [307, 73, 9, 33], [315, 80, 7, 26]] },
  { shape: 'ellipse', fill: '#5C2715', frames: [[287, 62, 3, 6], [302, 76, 3, 6], [275, 84, 3, 6]] },
  { shape: 'ellipse', fill: '#1A5540', frames: [[200, 96, 190, 140], [20, 132, 420, 100]] },
  { shape: 'triangle', fill: '#1A5540', frames: [[230, 101, 12, 18], [240, 91, 15, 22], [326, 88, 14, 20], [337, 89, 16, 26]] },
  { shape: 'ellipse', fill: '#103829', frames: [[130, 136, 340, 90], [-60, 150, 420, 60]] },
  { shape: 'triangle', fill: '#103829', frames: [[293, 118, 14, 21], [304, 111, 18, 28], [320, 121, 12, 19]] },
];

/** Plain data, because the iOS layout receives it through its props. */
export const widgetTheme = {
  colors: { light: selectColors(lightColors), dark: selectColors(darkColors) },
  fontSizes: { number: 46, word: 24, heading: 17, body: 14, secondary: 12 },
  spacing,
  checkboxSize: 18,
  rowHeight: MIN_TOUCH_SIZE,
  /** The width of the countdown panel of the medium widget. */
  heroWidth: 136,
  landscape: {
    width: landscape.width,
    height: landscape.height,
    scale: 0.56,
    skyColors: landscape.skyColors,
    layers: landscapeLayers.map((layer) => ({
      ...layer,
      frames: layer.frames.map(([x, y, width, height]) => ({ x, y, width, height })),
    })),
  },
};

export type WidgetTheme = typeof widgetTheme;

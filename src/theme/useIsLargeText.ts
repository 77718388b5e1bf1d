import { createContext, use } from 'react';
import { PixelRatio } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Defaults to the system text size at launch. */
export const FontScaleContext = createContext(PixelRatio.getFontScale());

/** True at the accessibility text sizes, where decoration gives its width to the text. */
export function useIsLargeText(): boolean {
  return use(FontScaleContext) >= LARGE_FONT_SCALE;
}

export const fontFamilies = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'PublicSans_400Regular',
  medium: 'PublicSans_500Medium',
  semibold: 'PublicSans_600SemiBold',
} as const;

export const typography = {
  countdown: { fontFamily: fontFamilies.display, fontSize: 60, lineHeight: 66, letterSpacing: -1.5 },
  figure: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.display, fontSize: 30, lineHeight: 35, letterSpacing: -0.6 },
  subtitle: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  sectionTitle: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof typography;

/** Text follows the system size up to 200%. Large titles and tab labels grow less, as the system's own do. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.countdown.fontSize || fontSize <= typography.tabLabel.fontSize) return 1.15;
  if (fontSize >= typography.title.fontSize) return 1.35;
  return fontSize >= typography.subtitle.fontSize ? 1.5 : 2;
}

/** Colors that are the same in light and dark mode. */
const fixedColors = {
  hero: '#103829',
  onHero: '#FFFFFF',
  onHeroMuted: '#DCEBE3',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
  heroAccent: '#F4CB7E',
  ambulance: '#B3261E',
  police: '#1F3F75',
  paper: '#FFFFFF',
  onPaper: '#16211C',
  paperHighlight: '#FCF0D2',
  photoBackdrop: '#000000',
  scrim: 'rgba(8, 14, 11, 0.55)',
  transparent: 'transparent',
} as const;

export const lightColors = {
  ...fixedColors,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E1',
  surfaceRaised: '#FFFFFF',
  border: '#E2DED4',
  control: '#858D87',
  text: '#16211C',
  textMuted: '#59635D',
  primary: '#1B5E45',
  primaryMuted: '#E1EFE7',
  onPrimary: '#FFFFFF',
  accent: '#A8472A',
  accentMuted: '#FAE8E0',
  warning: '#7A5200',
  warningMuted: '#FCF0D2',
  danger: '#B3261E',
  dangerMuted: '#FCE6E3',
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors = {
  ...fixedColors,
  background: '#0E1411',
  surface: '#18211C',
  surfaceMuted: '#222D27',
  surfaceRaised: '#38463E',
  border: '#2A362F',
  control: '#75837B',
  text: '#EEF2EE',
  textMuted: '#A2AFA7',
  primary: '#7FD1AB',
  primaryMuted: '#17362A',
  onPrimary: '#082418',
  accent: '#F2A184',
  accentMuted: '#3B2219',
  warning: '#EFC66B',
  warningMuted: '#352A10',
  danger: '#FF9D94',
  dangerMuted: '#411B18',
} as const satisfies Colors;

/** The foreground and background pairs of badges, banners and icon tiles. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** The colors of the real bins, each with an icon color. They are the same in light and dark mode. */
export const binColors = {
  yellow: { background: '#F2C230', foreground: 'onPaper' },
  blue: { background: '#2563B0', foreground: 'onHero' },
  brown: { background: '#7C4F2C', foreground: 'onHero' },
  gray: { background: '#50575C', foreground: 'onHero' },
} as const;

/** The castle illustration as SVG geometry, listed from back to front. */
export const landscape = {
  width: 358,
  height: 164,
  skyColors: ['#103829', '#2B7A5A'],
  sun: { cx: 293, cy: 66, r: 34, fill: '#F4CB7E' },
  shapes: [
    { d: 'M0 140C60 128 110 136 160 116S230 88 262 98s60-14 96-8v74H0z', fill: '#256B4F' },
    { d: 'M270 104V76h4v3h3v-3h4v3h3V58h-2v-7h4v3h3v-3h4v3h3v-3h4v7h-2v14l9-8 9 9v7h6v24z', fill: '#C4623F' },
    { d: 'M291 51h2v3h3v-3h4v7h-2v46h-7zM307 64l9 9v7h6v24h-15z', fill: '#A04A2D' },
    {
      d: 'M287 68v-4a1.5 1.5 0 013 0v4zM302 82v-4a1.5 1.5 0 013 0v4zM275 90v-4a1.5 1.5 0 013 0v4z',
      fill: '#5C2715',
    },
    { d: 'M0 152c70-8 140 2 196-18 40-14 64-38 98-38 28 0 44 14 64 18v50H0z', fill: '#1A5540' },
    {
      d: 'M236 101l6.12 18h-12.24zM247 91l7.48 22h-14.96zM258 91l5.44 16h-10.88zM333 88l6.8 20h-13.6zM345 89l8.16 24h-16.32zM355 99l5.78 17h-11.56z',
      fill: '#1A5540',
    },
    { d: 'M0 158c90-10 170 0 240-16 50-11 84-6 118 0v22H0z', fill: '#103829' },
    {
      d: 'M300 118l6.8 20h-13.6zM313 111l9.18 27h-18.360000000000003zM326 121l6.12 18h-12.24z',
      fill: '#103829',
    },
  ],
} as const;

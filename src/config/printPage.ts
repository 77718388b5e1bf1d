export const PAGE_WIDTH_MM = 210;
export const PAGE_HEIGHT_MM = 297;
export const PAGE_MARGIN_MM = 15;

/**
 * The first rules of every printed document. iOS prints a CSS pixel at 0.8 pt instead of 0.75 pt unless the
 * body overflows the page, in which case it scales the body to fit. A body as wide as the printable area
 * therefore keeps millimeters exact on both platforms.
 */
export const PAGE_CSS = `
  @page { size: A4; margin: ${PAGE_MARGIN_MM}mm; }
  html { -webkit-text-size-adjust: 100%; }
  body { width: ${PAGE_WIDTH_MM - 2 * PAGE_MARGIN_MM}mm; margin: 0; }
`;

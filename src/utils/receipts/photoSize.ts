type PixelSize = { width: number; height: number };

/** Scales `size` down to a long edge of `maxLongEdgePixels`. A smaller photo keeps its size. */
export function fitPhotoSize({ width, height }: PixelSize, maxLongEdgePixels: number): PixelSize {
  const scale = Math.min(1, maxLongEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

import { create as createQrCode } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** Draws the dark modules only. The parent supplies the white background and margin. */
export function QrCode({ value, size }: { value: string; size: number }): ReactNode {
  const { colors } = useTheme();
  const { modules } = useMemo(() => createQrCode(value, { errorCorrectionLevel: 'H' }), [value]);
  const squarePaths = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squarePaths.join('')} fill={colors.onPaper} />
    </Svg>
  );
}

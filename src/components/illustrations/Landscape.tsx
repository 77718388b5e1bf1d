import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { landscape } from '../../theme/landscape';

type LandscapeProps = {
  /** The drawing's height in points. It is anchored bottom right; the sky fills the rest of the parent. */
  height: number;
};

/** The castle illustration, as the background of its parent. */
export const Landscape = memo(function Landscape({ height }: LandscapeProps): ReactNode {
  const gradientId = useId();
  const { skyColors, sun, shapes } = landscape;
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={skyColors[0]} />
            <Stop offset="1" stopColor={skyColors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${landscape.width} ${landscape.height}`}
        preserveAspectRatio="xMaxYMax slice"
        style={styles.drawing}
      >
        <Circle {...sun} />
        {shapes.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden' },
  drawing: { position: 'absolute', bottom: 0 },
});

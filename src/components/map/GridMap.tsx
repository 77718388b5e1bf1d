import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../services/device/tileMapView';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { calculateScaleBar, projectToViewport } from '../../utils/map/camera';
import { CAPTION_HEIGHT, layOutCaptions, MAX_CAPTION_WIDTH, PIN_SIZE } from '../../utils/map/layOutCaptions';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { GridLines } from './GridLines';
import { useMapGesture } from './useMapGesture';

const POSITION_DOT_SIZE = 18;
const CONTROL_ROW_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;

/** The map without tiles: markers on a grid, with captions and a scale bar for orientation. */
export function GridMap({ camera, size, markers, userPosition, onCameraChange }: MapViewProps): ReactNode {
  const styles = useStyles();
  const { displayedCamera, gestureHandlers } = useMapGesture(camera, onCameraChange);
  const pins = markers.map((marker) => ({ ...marker, ...projectToViewport(marker, displayedCamera, size) }));
  const captions = layOutCaptions(pins, { ...size, height: size.height - CONTROL_ROW_HEIGHT });
  const userPoint = userPosition && projectToViewport(userPosition, displayedCamera, size);
  const scaleBar = calculateScaleBar(displayedCamera);
  return (
    <View style={styles.map} {...gestureHandlers}>
      <View style={styles.backdrop}>
        <GridLines camera={displayedCamera} size={size} />
        <View aria-hidden style={styles.scale}>
          <AppText variant="tabLabel" color="primary">
            {scaleBar.miles} mi
          </AppText>
          <View style={[styles.scaleBar, { width: scaleBar.width }]} />
        </View>
        {captions.map(({ x, y, caption }) => (
          <AppText
            key={caption}
            aria-hidden
            variant="tabLabel"
            numberOfLines={1}
            isCentered
            style={[styles.caption, { left: x, top: y }]}
          >
            {caption}
          </AppText>
        ))}
      </View>
      {pins.map(({ id, x, y, accessibilityLabel, content, onPress }) => (
        <Touchable
          key={id}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[styles.pin, { left: x, top: y }]}
        >
          {content}
        </Touchable>
      ))}
      {userPoint && (
        <View
          accessible
          role="img"
          aria-label="Your location"
          style={[styles.positionDot, { left: userPoint.x, top: userPoint.y }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.primaryMuted },
  backdrop: { flex: 1, pointerEvents: 'none' },
  pin: { position: 'absolute', margin: -PIN_SIZE / 2 },
  caption: {
    position: 'absolute',
    width: MAX_CAPTION_WIDTH,
    marginLeft: -MAX_CAPTION_WIDTH / 2,
    marginTop: -CAPTION_HEIGHT / 2,
  },
  positionDot: {
    position: 'absolute',
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    margin: -POSITION_DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onHero,
    backgroundColor: colors.police,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  scale: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.primary },
}));

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_TIMEOUT_MS } from '../../config/map';
import { useDependencies } from '../../services/dependencies';
import type { MapViewProps } from '../../services/device/tileMapView';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { GridMap } from './GridMap';

/** Covers the tile map with the grid until tiles have loaded, so the pins are usable from the first frame. */
export function MapCanvas(mapProps: MapViewProps): ReactNode {
  const styles = useStyles();
  const { TileMapView } = useDependencies();
  const [hasTiles, setHasTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const showTiles = useCallback(() => setHasTiles(true), []);
  const isUnavailable = TileMapView === null || hasTimedOut;

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {TileMapView && (
        <View aria-hidden={!hasTiles} style={StyleSheet.absoluteFill}>
          <TileMapView {...mapProps} markers={hasTiles ? mapProps.markers : []} onTilesLoaded={showTiles} />
        </View>
      )}
      {!hasTiles && (
        <>
          <GridMap {...mapProps} />
          <View aria-live="polite" style={styles.notice}>
            {isUnavailable && <Icon icon={CloudOff} color="textMuted" size={14} />}
            <AppText variant="tabLabel" color="textMuted">
              {isUnavailable ? 'Map tiles unavailable' : 'Loading map…'}
            </AppText>
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

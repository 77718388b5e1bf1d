import { useEffect, type ReactNode } from 'react';
import { GridMap } from '../../src/components/map/GridMap';
import type { TileMapProps, TileMapView } from '../../src/services/device/tileMapView';
import type { MapCamera } from '../../src/utils/map/camera';

export type FakeTileMap = {
  /** The time until the tiles load. Null simulates a refused key or no connection. */
  loadDelayMs: number | null;
  /** The camera that the view last received. */
  camera: MapCamera | null;
  View: TileMapView;
};

/** Stands in for Google Maps. It has no tiles, so it draws the markers on the app's own grid. */
export function createFakeTileMap(): FakeTileMap {
  const tileMap: FakeTileMap = { loadDelayMs: 0, camera: null, View: FakeTileMapView };

  function FakeTileMapView({ onTilesLoaded, ...mapProps }: TileMapProps): ReactNode {
    useEffect(() => {
      tileMap.camera = mapProps.camera;
    }, [mapProps.camera]);

    useEffect(() => {
      if (tileMap.loadDelayMs === null) return;
      const timer = setTimeout(onTilesLoaded, tileMap.loadDelayMs);
      return () => clearTimeout(timer);
    }, [onTilesLoaded]);

    return <GridMap {...mapProps} />;
  }

  return tileMap;
}

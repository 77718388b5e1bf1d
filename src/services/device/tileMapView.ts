import type { ComponentType, ReactElement } from 'react';
import type { MapCamera, Size } from '../../utils/map/camera';
import type { Coordinates } from '../../utils/places/distance';

export type MapMarker = Coordinates & {
  /** Changes whenever the appearance of `content` does. */
  id: string;
  caption: string;
  accessibilityLabel: string;
  content: ReactElement;
  onPress: () => void;
};

export type MapViewProps = {
  camera: MapCamera;
  size: Size;
  markers: readonly MapMarker[];
  userPosition: Coordinates | null;
  /** Called when a gesture ends. */
  onCameraChange: (camera: MapCamera) => void;
};

export type TileMapProps = MapViewProps & { onTilesLoaded: () => void };

export type TileMapView = ComponentType<TileMapProps>;

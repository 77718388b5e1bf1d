import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { projectToWorld, type MapCamera, type Size } from '../../utils/map/camera';

const BASE_CELL_SIZE = 24;
const CELLS_PER_MAJOR_LINE = 4;

/** Returns the positions of the lines along a viewport axis of `length` that is centered on `worldCenter`. */
function listLinePositions(worldCenter: number, length: number, cellSize: number): number[] {
  const firstPosition = (length / 2 - worldCenter) % cellSize;
  return Array.from(
    { length: Math.ceil(length / cellSize) + 1 },
    (_, index) => firstPosition + index * cellSize,
  );
}

function buildGridPath(camera: MapCamera, { width, height }: Size, cellSize: number): string {
  const center = projectToWorld(camera, camera.zoom);
  return [
    ...listLinePositions(center.x, width, cellSize).map((x) => `M${x} 0V${height}`),
    ...listLinePositions(center.y, height, cellSize).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** Lines that are fixed to the ground, so that they move and scale with the pins. */
export function GridLines({ camera, size }: { camera: MapCamera; size: Size }): ReactNode {
  const { colors } = useTheme();
  const cellSize = BASE_CELL_SIZE * 2 ** (camera.zoom % 1);
  return (
    <Svg aria-hidden {...size}>
      <Path d={buildGridPath(camera, size, cellSize)} stroke={colors.primary} strokeOpacity={0.07} />
      <Path
        d={buildGridPath(camera, size, cellSize * CELLS_PER_MAJOR_LINE)}
        stroke={colors.primary}
        strokeOpacity={0.12}
      />
    </Svg>
  );
}

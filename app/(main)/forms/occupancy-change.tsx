import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  OccupancyChangeFormScreen,
  type OccupancyChangeFormParameters,
} from '../../../src/components/claims/OccupancyChangeFormScreen';

export default function OccupancyChangeFormRoute(): ReactNode {
  const parameters = useLocalSearchParams<OccupancyChangeFormParameters>();
  return <OccupancyChangeFormScreen {...parameters} />;
}

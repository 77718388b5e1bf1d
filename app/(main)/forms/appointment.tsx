import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  AppointmentFormScreen,
  type AppointmentFormParams,
} from '../../../src/components/appointments/AppointmentFormScreen';

export default function AppointmentFormRoute(): ReactNode {
  const { appointmentId, title, placeId } = useLocalSearchParams<AppointmentFormParams>();
  return <AppointmentFormScreen appointmentId={appointmentId} title={title} placeId={placeId} />;
}

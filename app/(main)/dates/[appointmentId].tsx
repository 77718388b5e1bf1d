import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AppointmentDetailScreen } from '../../../src/components/appointments/AppointmentDetailScreen';

export default function AppointmentDetailRoute(): ReactNode {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  return <AppointmentDetailScreen appointmentId={appointmentId} />;
}

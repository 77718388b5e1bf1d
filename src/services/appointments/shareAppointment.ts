import type { Appointment } from '../../utils/appointments/appointment';
import { createCalendarFile } from '../../utils/appointments/createCalendarFile';
import type { Dependencies } from '../dependencies';
import { getExportPath } from '../files/exportDirectory';

const CALENDAR_FILE_PATH = getExportPath('Appointment.ics');

export async function shareAppointment(
  { clock, fileStore, shareSheet }: Pick<Dependencies, 'clock' | 'fileStore' | 'shareSheet'>,
  appointment: Appointment,
): Promise<void> {
  fileStore.writeFile(CALENDAR_FILE_PATH, createCalendarFile(appointment, clock.getTimestampMs()));
  await shareSheet.shareFile(CALENDAR_FILE_PATH, 'ics');
}

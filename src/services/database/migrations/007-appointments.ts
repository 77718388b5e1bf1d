export const appointmentsMigration = ``;

export const lettersMigration = ``;

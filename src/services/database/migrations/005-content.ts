export const contentMigration = ``;

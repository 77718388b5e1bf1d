export const moneyMigration = ``;

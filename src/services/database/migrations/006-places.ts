export const placesMigration = ``;

export const TABLE_FULL_MESSAGE =
  'Your checklist is full. Shorten some notes or delete tasks you added, then try again.';

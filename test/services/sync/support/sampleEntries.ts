export const STATE_KEY = 'task/book-lodging/state';
export const NOTES_KEY = 'task/book-lodging/notes';
export const DONE_STATE = { state: 'done', doneBy: null };
export const JOINER_MESSAGE = {
  type: 'state',
  sender: 'joiner',
  version: 1,
  deviceId: 'joiner-device',
  nickname: 'Sam',
  digest: 'digest',
  entries: [{ key: NOTES_KEY, value: '"Pet room"', hlc: 5 }],
};

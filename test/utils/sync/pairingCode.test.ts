import { encodePairingCode, parsePairingCode, parseQrText } from '../../../src/utils/sync/pairingCode';

test('encodes one character per byte', () => {
  expect(encodePairingCode(Uint8Array.of(0, 9, 10, 18, 27, 31, 32, 255))).toBe('09AJVZ0Z');
});

test.each(['K7T04Q1D', 'k7t04q1d', ' K7T0 4Q1D\n', 'K7T0-4Q1D', 'K7T0–4Q1D', 'K7TO 4QID', 'k7to\u00a04qld'])(
  'reads %j as K7T04Q1D',
  (text) => {
    expect(parsePairingCode(text)).toEqual({ code: 'K7T04Q1D' });
  },
);

test.each([
  ['', 'wrongLength'],
  ['K7TM 4QX', 'wrongLength'],
  ['K7TM 4QXDD', 'wrongLength'],
  ['K7TM 4QXU', 'invalidCharacter'],
  ['K7TM 4QX/', 'invalidCharacter'],
])('rejects %j with %s', (text, error) => {
  expect(parsePairingCode(text)).toEqual({ error });
});

test.each([
  ['TEAMUP1:K7TM4QXD', 'K7TM4QXD'],
  ['K7TM4QXD', null],
  ['TEAMUP2:K7TM4QXD', null],
  ['TEAMUP1:K7TM', null],
])('reads the QR text %s as %s', (qrText, expectedCode) => {
  expect(parseQrText(qrText)).toBe(expectedCode);
});

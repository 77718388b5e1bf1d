import { groupTermsByInitial } from '../../../src/utils/guides/groupTermsByInitial';

test('groups an umlaut with its base letter', () => {
  const terms = [{ term: 'UB' }, { term: 'Überweisung' }];

  expect(groupTermsByInitial(terms)).toEqual([{ title: 'U', items: terms }]);
});

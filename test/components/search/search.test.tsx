import { screen } from 'expo-router/testing-library';
import MiniSearch from 'minisearch';
import { saveCustomTask } from '../../../src/services/checklist/checklistRepository';
import { createTestDependencies, enterText, pressButton, renderApp } from '../../support/renderApp';

let dependencies;

async function searchFromHome(query) {
  await renderApp(dependencies);
  await pressButton('Search');
  await enterText('Search everything', query);
}

beforeEach(async () => {
  dependencies = await createTestDependencies({ household: {} });
});

test('indexes nothing at start-up', async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, 'add');

  await renderApp(dependencies);

  expect(addSpy).not.toHaveBeenCalled();
});

test.each([
  ['guide', 'snow tires', /^Winter tires/, '/guides/winter-tires'],
  ['task', 'start housing allowance', /^Start your housing allowance/, '/tasks/start-housing-allowance'],
  ['place', 'ramstein comissary', /^Ramstein Commissary/, '/places/ramstein-commissary'],
  ['letter', 'gym', /German letter/, '/letters/new/gym'],
  ['glossary', 'umleitung', /^Umleitung/, '/glossary'],
  ['bin', 'diapers', /^Diapers/, '/which-bin'],
])('opens a %s result', async (_kind, query, resultName, expectedPathname) => {
  await searchFromHome(query);

  await pressButton(resultName);

  expect(screen).toHavePathname(expectedPathname);
});

test('dials a contact result', async () => {
  await searchFromHome('doctor on call');

  await pressButton(/^Call Doctor on call/);

  expect(dependencies.linkOpener.openedUrls).toEqual(['tel:116117']);
});

test('finds the household’s own task', async () => {
  saveCustomTask(dependencies, {
    taskId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    definition: { title: 'Return the trombone', dueDate: null, assignee: 'any' },
  });

  await searchFromHome('trombone');

  expect(screen.getByText('Return the trombone')).toBeOnTheScreen();
});

test('runs a suggested question', async () => {
  await searchFromHome('');

  await pressButton('Bringing our dog');

  expect(screen.getByText('Bringing a dog or cat')).toBeOnTheScreen();
});

test('shows no matches for "%"', async () => {
  await searchFromHome('%');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';
import {
  createTestDependencies,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

async function openRoute(route, household = {}) {
  await renderApp(await createTestDependencies({ household }), route);
}

describe('the guide list', () => {
  test('shows only the allowance guides of the household’s status', async () => {
    await openRoute('/guides', { status: 'contractor' });

    await pressControl('radio', 'Allowances');

    expect(screen.getByRole('button', { name: /owed|TLA|TQSA|LQA|OHA/ })).toHaveTextContent(
      /as a contractor/,
    );
  });

  test('starts with the guides of the household’s phase', async () => {
    await openRoute('/guides', { phase: 'outbound' });

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Leaving Germany');
  });

  test('opens a guide', async () => {
    await openRoute('/guides');

    await pressButton(/Your first two weeks/);

    expect(screen).toHavePathname('/guides/first-two-weeks');
  });
});

describe('a guide', () => {
  test('shows the answer before the steps', async () => {
    await openRoute('/guides/winter-tires');

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent('The short answer');
  });

  test('names its source with the date', async () => {
    await openRoute('/guides/tle');

    expect(screen.getByText(/MARADMIN 111\/25.*2025\)/)).toBeOnTheScreen();
  });

  test('links to its task', async () => {
    await openRoute('/guides/oha-and-cola');

    await pressButton(/Start your housing allowance/);

    expect(screen).toHavePathname('/tasks/start-housing-allowance');
  });

  test('is linked from its task', async () => {
    await openRoute('/tasks/start-housing-allowance', { status: 'civilian' });

    await pressButton(/How LQA works/);

    expect(screen).toHavePathname('/guides/lqa');
  });

  test('links to its office', async () => {
    await openRoute('/guides/oha-and-cola');

    await pressButton(/KMC Housing Office/);

    expect(screen).toHavePathname('/places/kmc-housing-office');
  });

  test.each(['tla', 'absent'])('"%s" is not shown to a civilian', async (guideId) => {
    await openRoute(`/guides/${guideId}`, { status: 'civilian' });

    expect(screen.getByText('That isn’t one of your guides')).toBeOnTheScreen();
  });
});

describe('the glossary', () => {
  test('finds a German word by its English meaning', async () => {
    await openRoute('/glossary');

    await enterText('Search the glossary', 'detour');

    expect(screen.getByText('Umleitung')).toBeOnTheScreen();
  });

  test('hides military terms under the German filter', async () => {
    await openRoute('/glossary');

    await pressControl('tab', 'German');

    expect(screen.queryByText('AAFES')).toBeNull();
  });

  test('links a term to the guide for the household’s status', async () => {
    await openRoute('/glossary?query=SOFA', { status: 'naf' });

    await pressButton(/^SOFA/);

    expect(screen).toHavePathname('/guides/sofa-naf');
  });

  test('hands an unknown word to the full search', async () => {
    await openRoute('/glossary?query=rabies');

    await pressButton('Search everything');

    expect(screen.getByLabelText('Search everything')).toHaveDisplayValue('rabies');
  });
});

describe('the bin look-up', () => {
  test.each([
    ['diaper', 'Gray or black bin'],
    ['batery', 'Hazardous waste truck'],
    ['wine bottle', 'Glass container'],
    ['old milk carton', 'Yellow bag or bin'],
  ])('answers "%s" with "%s"', async (query, expected) => {
    await openRoute('/which-bin');

    await enterText('What are you throwing away?', query);

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent(expected);
  });

  test('returns to all bins from an unknown item', async () => {
    await openRoute('/which-bin?query=zeppelin');

    await pressButton('Show all bins');

    expect(screen.getByText('Brown bin')).toBeOnTheScreen();
  });
});

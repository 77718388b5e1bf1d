import { fireEvent, screen, within } from 'expo-router/testing-library';
import { CardList } from '../../../src/components/ui/CardList';
import content from '../../../src/config/contentBundle.json';
import { listViewport } from '../../support/listViewport';
import {
  advanceTime,
  createTestDependencies,
  enterText,
  pressButton,
  renderApp,
} from '../../support/renderApp';

const MAP_ROUTE = '/explore?section=map';

listViewport.cellCount = 12;

async function openRoute(route, { now = undefined, configure = (_dependencies) => {} } = {}) {
  const dependencies = await createTestDependencies({ household: {}, now });
  configure(dependencies);
  const result = await renderApp(dependencies, route);
  return { ...dependencies, getPathname: () => result.getPathname() };
}

/** A list renders only its first rows, so a test of a filter compares all of them instead of asserting an absence. */
function listRenderedPlaceNames() {
  const placeNames = new Set(content.places.map(({ name }) => name));
  return within(screen.UNSAFE_getByType(CardList))
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .filter((text) => placeNames.has(text));
}

async function pressText(text) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await advanceTime();
}

async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

describe('Directory', () => {
  test('finds a name with an umlaut by its two-letter spelling', async () => {
    await openRoute('/explore');

    await enterText('Search places', 'spinnraedl');

    expect(await screen.findByText('Best matches')).toBeOnTheScreen();
    expect(screen.getByText('Spinnrädl')).toBeOnTheScreen();
  });

  test('shows an empty state for a query of only punctuation', async () => {
    await openRoute('/explore');

    await enterText('Search places', '%');

    expect(await screen.findByText('No places match')).toBeOnTheScreen();
  });

  test('combines the category and base filters', async () => {
    await openRoute('/explore');

    await pressText('Pets');
    await pressText('On base');

    expect(listRenderedPlaceNames()).toEqual(['Military Veterinary Clinic, Pulaski']);
  });

  test('shows distances after location is granted', async () => {
    await openRoute('/explore');

    await pressText('Travel');
    await pressText('Nearest');

    expect(screen.getByText('Closest to you')).toBeOnTheScreen();
    expect(screen.getByText('Landstuhl · 0.4 mi')).toBeOnTheScreen();
  });

  test('keeps a favorite after a restart', async () => {
    const dependencies = await openRoute('/places/burg-nanstein');
    await pressText('Favorite');
    screen.unmount();

    await renderApp(dependencies, '/explore');
    await pressText('Favorites');

    expect(screen.getByText('Burg Nanstein')).toBeOnTheScreen();
  });
});

describe('Place Detail', () => {
  test('calculates the opening status in German time on a phone in Chicago', async () => {
    await openRoute('/places/kapaun-vehicle-registration', {
      now: '2027-01-06T03:00-06:00',
      configure: ({ clock }) => (clock.timeZoneName = 'America/Chicago'),
    });

    expect(screen.getByText('Usually open now')).toBeOnTheScreen();
  });

  test.each([
    ['Vetted', 'police-headquarters'],
    ['Community-sourced.', 'spinnraedl'],
    ['Call for hours', 'kmc-housing-office'],
    ['Approximate pin: it marks the base, not a building or gate.', 'kmc-housing-office'],
    ['That place isn’t listed', 'unknown'],
  ])('shows "%s" for %s', async (expectedText, placeId) => {
    await openRoute(`/places/${placeId}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'kmc-housing-office', 'tel:+496315366672'],
    [/^Call the base operator/, 'ramstein-finance', 'tel:+496371471110'],
    ['Directions', 'burg-nanstein', 'https://maps.apple.com/?daddr=49.409833%2C7.573583'],
  ])('opens the link of the button %s for %s', async (buttonName, placeId, expectedUrl) => {
    const { linkOpener } = await openRoute(`/places/${placeId}`);

    await pressButton(buttonName);

    expect(linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  test('links back to a task that names the place', async () => {
    const { getPathname } = await openRoute('/places/kmc-housing-office');

    await pressText('Start your housing allowance');

    expect(getPathname()).toBe('/tasks/start-housing-allowance');
  });
});

describe('Map', () => {
  test('does not ask for location on opening', async () => {
    const { locationProvider } = await openRoute(MAP_ROUTE);

    expect(locationProvider.promptCount).toBe(0);
  });

  test('centers on the user after a tap', async () => {
    const { tileMap } = await openRoute(MAP_ROUTE);

    await pressLabel('Show my location');

    expect(tileMap.camera).toEqual({ lat: 49.4195, lon: 7.5585, zoom: 13 });
  });

  test.each([
    ['You’re far from Kaiserslautern.', { lat: 29.42, lon: -98.49 }],
    ['We couldn’t find you.', null],
  ])('shows "%s" for the position %j', async (expectedText, position) => {
    await openRoute(MAP_ROUTE, {
      configure: ({ locationProvider }) => (locationProvider.position = position),
    });

    await pressLabel('Show my location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('zooms in on a cluster', async () => {
    const { tileMap } = await openRoute(MAP_ROUTE);

    await pressLabel(/^Map pin: \d+ places around Ramstein$/);

    expect(tileMap.camera.zoom).toBeGreaterThan(11);
  });

  test('lists only the places that share a tapped point', async () => {
    await openRoute(MAP_ROUTE);
    await pressText('Schools');

    await pressLabel('Map pin: 4 places at Ramstein');

    expect(listRenderedPlaceNames()).toEqual([
      'Ramstein Elementary School',
      'Ramstein Intermediate School',
      'Ramstein Middle School',
      'Ramstein High School',
    ]);
  });

  test('opens Place Detail from the pin of one place', async () => {
    const { getPathname } = await openRoute(MAP_ROUTE);
    await pressText('Schools');

    await pressLabel('Map pin: Sembach Elementary School');

    expect(getPathname()).toBe('/places/sembach-elementary-school');
  });

  test('shows the notice, pins and places in a build without a key', async () => {
    await openRoute(MAP_ROUTE, { configure: (dependencies) => (dependencies.TileMapView = null) });

    expect(screen.getByText('Map tiles unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Map pin: \d+ places around Ramstein$/)).toBeOnTheScreen();
    expect(screen.getByText('KMC Housing Office')).toBeOnTheScreen();
  });

  test('shows the notice when tiles have not loaded after 6 seconds', async () => {
    await openRoute(MAP_ROUTE, { configure: ({ tileMap }) => (tileMap.loadDelayMs = null) });

    await advanceTime(6000);

    expect(screen.getByText('Map tiles unavailable')).toBeOnTheScreen();
  });

  test('removes the notice when slow tiles arrive', async () => {
    await openRoute(MAP_ROUTE, { configure: ({ tileMap }) => (tileMap.loadDelayMs = 9000) });

    await advanceTime(9000);

    expect(screen.queryByText('Map tiles unavailable')).toBeNull();
  });
});

describe('Events and holidays', () => {
  test('opens an event from the list', async () => {
    const { getPathname } = await openRoute('/explore?section=events');

    await pressText('Fasching parade');

    expect(getPathname()).toBe('/events/ramstein-fasching-parade-2027-02-09');
  });

  test('marks an expected date in the appointment that it is saved as', async () => {
    const { database } = await openRoute('/events/ramstein-fasching-parade-2027-02-09');

    await pressButton(/Save to Dates/);

    expect(database.selectRows('SELECT title FROM appointments')).toEqual([
      { title: 'Fasching parade (expected)' },
    ]);
  });

  test('does not save an event that has only a season', async () => {
    await openRoute('/events/maikerwe-2027-05-01');

    expect(screen.getByText('Usually in May')).toBeOnTheScreen();
    expect(screen.queryByText(/Save to Dates/)).toBeNull();
  });

  test('opens the calendar from the holiday alert on Home', async () => {
    await openRoute('/', { now: '2027-05-23T08:00+02:00' });

    await pressButton(/Thursday is Corpus Christi/);

    expect(screen.getByText('May 2027')).toBeOnTheScreen();
  });

  test('filters the calendar by country', async () => {
    await openRoute('/holidays', { now: '2029-10-20T08:00+02:00' });

    await pressText('US federal');

    expect(screen.getByText('Thanksgiving Day')).toBeOnTheScreen();
    expect(screen.queryByText(/All Saints/)).toBeNull();
  });
});

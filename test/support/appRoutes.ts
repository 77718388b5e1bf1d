import { readdirSync, readFileSync } from 'node:fs';

/** The records that the routes below open. */
export const ROUTE_SAMPLE_NAME = 'seedEveryRecord';

const content = JSON.parse(readFileSync('src/config/contentBundle.json', 'utf8'));

const PATH_PARAMETERS = {
  appointmentId: 'sample-appointment',
  claimNumber: '1',
  eventId: content.events[0].id,
  guideId: content.guides[0].id,
  letterId: 'sample-internet',
  placeId: content.places[0].id,
  stayId: 'sample-stay',
  taskId: content.tasks[0].id,
  templateId: 'lease',
};

/** For a route that needs a query string, or shows another screen for each one. */
const QUERIES_BY_PATH = {
  '/explore': ['section=map', 'section=directory', 'section=events'],
  '/forms/occupancy-change': ['stayId=sample-stay'],
  '/forms/rate-change': ['stayId=sample-stay'],
  '/money': ['section=budget', 'section=receipts'],
};

function getPathParameter(name) {
  if (name in PATH_PARAMETERS) return PATH_PARAMETERS[name];
  throw new Error(`getPathParameter: PATH_PARAMETERS has no sample value for name=${name}`);
}

function convertToPath(routeFile) {
  const segments = routeFile.replace(/\.tsx$/, '').split(/[\\/]/);
  const pathSegments = segments.filter((segment) => segment !== 'index' && !segment.startsWith('('));
  return `/${pathSegments.join('/')}`.replace(/\[(\w+)\]/g, (_match, name) => getPathParameter(name));
}

/**
 * Derives a URL for every screen from the files in app/. `onboardingUrls` open only with an empty database, and
 * `recoveryUrls` only with an unreadable one. `mainUrls` need the sample ROUTE_SAMPLE_NAME.
 */
export function listRouteUrls() {
  const urls = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(convertToPath)
    .flatMap((path) => QUERIES_BY_PATH[path]?.map((query) => `${path}?${query}`) ?? [path])
    .toSorted();
  const onboardingUrls = urls.filter((url) => /^\/(welcome|onboarding|join)/.test(url));
  const recoveryUrls = ['/recovery'];
  const mainUrls = urls.filter((url) => !onboardingUrls.includes(url) && !recoveryUrls.includes(url));
  return { mainUrls, onboardingUrls, recoveryUrls };
}

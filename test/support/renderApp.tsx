import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { seedHousehold } from '../../dev/samples/support/seedHousehold';
import { DependenciesContext } from '../../src/services/dependencies';
import { DEFAULT_TEST_TIME, openMigratedDatabase } from './testDatabase';

/** Returns the stand-ins of one phone. With `household`, onboarding is already finished. */
export async function createTestDependencies({ household = undefined, now = DEFAULT_TEST_TIME } = {}) {
  const dependencies = createFakeDependencies(await openMigratedDatabase());
  jest.useFakeTimers(); // renderRouter does the same; installing them first keeps the clock at `now`.
  dependencies.clock.setTime(now);
  if (household) seedHousehold(dependencies, household);
  return dependencies;
}

/** Advances the fake timers and runs the promises and renders that become due. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes. Rendering again with the same dependencies after `screen.unmount()` is a restart. */
export async function renderApp(dependencies, initialUrl = '/') {
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <DependenciesContext value={dependencies}>{children}</DependenciesContext>,
  });
  await advanceTime();
  return result;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Sets a date (yyyy-MM-dd) or time (HH:mm) through the picker of the field `label`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}`));
  await enterText('Picker value', value);
  await pressButton('Set value');
}

import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../../src/components/AppRoot';
import { FontScaleContext } from '../../src/theme/useIsLargeText';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { installIdleCallback } from '../fakes/installIdleCallback';
import { createPreviewDependencies } from './createPreviewDependencies';
import { openPreviewDatabase, openPreviewFileStore } from './previewStorage';
import { seedSamples } from './seedSamples';

/**
 * Query parameters: each `sample` names a function in dev/samples; `now` sets the clock for this browser tab;
 * `fontScale` selects the layout for a system text size.
 */
async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const fakes = createFakeDependencies(await openPreviewDatabase(), openPreviewFileStore());
  const isoTimestamp = parameters.get('now') ?? sessionStorage.getItem('now');
  if (isoTimestamp) {
    sessionStorage.setItem('now', isoTimestamp);
    fakes.clock.setTime(isoTimestamp);
  }
  fakes.clock.timeZoneName = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await seedSamples(fakes, parameters.getAll('sample'));
  // End-to-end tests inspect and control the stand-ins through this global.
  Object.assign(globalThis, { fakes });
  const dependencies = createPreviewDependencies(fakes);
  registerRootComponent(() => (
    <FontScaleContext value={Number(parameters.get('fontScale') ?? 1)}>
      <AppRoot dependencies={dependencies} />
    </FontScaleContext>
  ));
}

installIdleCallback();
void startPreview();

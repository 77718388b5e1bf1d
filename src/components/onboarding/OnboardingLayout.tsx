import { Stack } from 'expo-router';
import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { getStackScreenOptions } from '../navigation/getStackScreenOptions';
import { EMPTY_DRAFT } from './onboardingDraft';

/** Formik only holds the answers across the steps; the last step saves them. */
export function OnboardingLayout(): ReactNode {
  return (
    <Formik initialValues={EMPTY_DRAFT} onSubmit={() => undefined}>
      <Stack screenOptions={getStackScreenOptions} />
    </Formik>
  );
}

import { useFormik } from 'formik';
import { useEffect } from 'react';
import { ZoomIn } from 'react-native-reanimated';
import { MarkdownBody } from '../ui/MarkdownBody';

/** With inline requires, reading an export evaluates its module. These take the longest. */
const MODULE_LOADERS = [() => ZoomIn, () => MarkdownBody, () => useFormik];

/** Evaluates the libraries of the first check-off, task and form while the app is idle after launch. */
export function useModulePreloading(): void {
  useEffect(() => {
    const handles = MODULE_LOADERS.map((loadModule) => requestIdleCallback(loadModule));
    return () => handles.forEach((handle) => cancelIdleCallback(handle));
  }, []);
}

import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

type SheetFormOptions<Values> = {
  initialValues: Values;
  /** Returns a message for each invalid field, and no key for a valid one. */
  validate?: (values: Values) => FormErrors<Values>;
  /** Resolves to nothing to close the sheet. Field errors or a rejection keep it open with its values. */
  onSave: (values: Values) => Promise<FormErrors<Values> | void>;
};

type ControlProps<Value> = { value: Value; onChange: (value: Value) => void; errorMessage?: string };

export type SheetForm<Values> = {
  values: Values;
  isDirty: boolean;
  isSaving: boolean;
  isFinished: boolean;
  hasVisibleErrors: boolean;
  getControlProps: <Name extends keyof Values & string>(name: Name) => ControlProps<Values[Name]>;
  updateValues: (changes: Partial<Values>) => void;
  submitForm: () => void;
  /** Closes the sheet without asking about unsaved changes, as after a deletion. */
  finishForm: () => void;
};

/** Formik state for a FormSheet. Errors appear after the first submit, and a double tap saves once. */
export function useSheetForm<Values extends FormikValues>({
  initialValues,
  validate,
  onSave,
}: SheetFormOptions<Values>): SheetForm<Values> {
  const [isFinished, setIsFinished] = useState(false);
  const hasSaveStartedRef = useRef(false);
  const formik = useFormik({
    initialValues,
    validate,
    async onSubmit(values, { setErrors }) {
      if (hasSaveStartedRef.current) return;
      hasSaveStartedRef.current = true;
      // The query client has already told the user about a rejected mutation.
      const errors = await onSave(values).catch(() => ({}));
      if (!errors) return setIsFinished(true);
      hasSaveStartedRef.current = false;
      setErrors(errors as FormikErrors<Values>);
    },
  });
  // Stable handlers let a keystroke or a submit skip the memoized fields that it does not change.
  const [changeHandlers] = useState(() => new Map<string, (value: unknown) => void>());
  const visibleErrors = (formik.submitCount > 0 ? formik.errors : {}) as FormErrors<Values>;

  function getChangeHandler(name: string): (value: unknown) => void {
    const changeHandler = changeHandlers.get(name) ?? ((value) => void formik.setFieldValue(name, value));
    changeHandlers.set(name, changeHandler);
    return changeHandler;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSaving: formik.isSubmitting,
    isFinished,
    hasVisibleErrors: Object.keys(visibleErrors).length > 0,
    getControlProps: (name) => ({
      value: formik.values[name],
      onChange: getChangeHandler(name),
      errorMessage: visibleErrors[name],
    }),
    updateValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    submitForm: () => void formik.submitForm(),
    finishForm: () => setIsFinished(true),
  };
}

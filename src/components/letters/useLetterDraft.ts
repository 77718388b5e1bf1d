import { useFormik } from 'formik';
import { useState } from 'react';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { rememberedValuesPreference } from '../../services/letters/draftEditing';
import { useNoticeCalendar, useSaveDraftEditMutation } from '../../services/letters/letterQueries';
import { homeAddressPreference } from '../../services/preferences/homeAddressPreference';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import type { LetterTemplate } from '../../utils/content/letterSchema';
import type { Letter, LetterFields } from '../../utils/letters/letter';
import { createInitialFields } from '../../utils/letters/rememberedFields';
import { validateFields, type FieldValidation } from '../../utils/letters/validateFields';
import { useAutosave } from '../ui/form/useAutosave';

/** `storedLetter` is undefined until the first edit is saved. */
export type DraftSource = { letterId: string; template: LetterTemplate; storedLetter: Letter | undefined };

export type LetterDraft = DraftSource &
  FieldValidation & {
    fields: LetterFields;
    step: 'form' | 'preview';
    /** The user has been to the preview, which lists the missing fields. */
    hasSubmitted: boolean;
    hasSaveFailed: boolean;
    setField: (fieldId: string, input: string) => void;
    showForm: () => void;
    showPreview: () => void;
    retrySave: () => void;
    cancelAutosave: () => void;
  };

export function useLetterDraft(source: DraftSource): LetterDraft {
  const { letterId, template, storedLetter } = source;
  const { today } = useNoticeCalendar();
  const checklist = useChecklist();
  const rememberedValues = usePreferenceQuery(rememberedValuesPreference);
  const addressFields = usePreferenceQuery(homeAddressPreference) ?? {};
  const saveMutation = useSaveDraftEditMutation();
  const [initialFields] = useState(() => ({
    ...createInitialFields(template, { rememberedValues, addressFields, checklist, today }),
    ...storedLetter?.fields,
  }));
  const [step, setStep] = useState<LetterDraft['step']>(() =>
    storedLetter && validateFields(template, initialFields, today).problems.length === 0 ? 'preview' : 'form',
  );
  const [isSavePending, setIsSavePending] = useState(false);

  function saveFields(fields: LetterFields): void {
    setIsSavePending(false);
    saveMutation.mutate({
      id: letterId,
      template,
      fields,
      previousFields: storedLetter?.fields ?? initialFields,
    });
  }

  const formik = useFormik({
    initialValues: initialFields,
    validateOnChange: false,
    onSubmit(fields) {
      if (isSavePending) saveFields(fields);
      setStep('preview');
    },
  });
  useAutosave(isSavePending ? formik.values : null, saveFields);

  return {
    ...source,
    ...validateFields(template, formik.values, today),
    fields: formik.values,
    step,
    hasSubmitted: formik.submitCount > 0,
    hasSaveFailed: saveMutation.isError,
    setField(fieldId, input) {
      void formik.setFieldValue(fieldId, input);
      setIsSavePending(true);
    },
    showForm: () => setStep('form'),
    showPreview: () => void formik.submitForm(),
    retrySave: () => saveFields(formik.values),
    cancelAutosave: () => setIsSavePending(false),
  };
}

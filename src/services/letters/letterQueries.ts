import { useMemo } from 'react';
import type { Letter } from '../../utils/letters/letter';
import { createNoticeCalendar, type NoticeCalendar } from '../../utils/letters/letterSchedule';
import { summarizeLetters, type LetterSummary } from '../../utils/letters/summarizeLetter';
import { useContent } from '../content/contentQueries';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { homeAddressPreference } from '../preferences/homeAddressPreference';
import { getPreferenceQueryKey } from '../preferences/preferenceQueries';
import { useGermanToday } from '../time/useClockValue';
import { rememberedValuesPreference, saveDraftEdit, type DraftEdit } from './draftEditing';
import {
  deleteLetter,
  listLetters,
  saveDraft,
  saveLetter,
  saveSentLetter,
  type DraftChange,
  type SentChange,
} from './letterRepository';

const lettersQueryKey = ['letters'];

/** Deadlines pass at German midnight, wherever the phone is. */
export function useNoticeCalendar(): NoticeCalendar {
  const { holidays } = useContent();
  const today = useGermanToday();
  return useMemo(() => createNoticeCalendar(holidays, today), [holidays, today]);
}

export function useLettersQuery(): Letter[] {
  return useDatabaseQuery(lettersQueryKey, listLetters);
}

/** A query, so that Home, the agenda and the reminders share one calculation of the notice dates. */
export function useLetterSummaries(): LetterSummary[] {
  const content = useContent();
  const calendar = useNoticeCalendar();
  return useDatabaseQuery([...lettersQueryKey, 'summaries', content.version, calendar.today], (database) =>
    summarizeLetters(listLetters(database), content.letters, calendar),
  );
}

export function useSaveDraftEditMutation(): DatabaseMutation<DraftEdit> {
  const preferenceKeys = [rememberedValuesPreference, homeAddressPreference].map(getPreferenceQueryKey);
  return useDatabaseMutation([lettersQueryKey, ...preferenceKeys], saveDraftEdit);
}

export function useSaveDraftMutation(): DatabaseMutation<DraftChange> {
  return useDatabaseMutation([lettersQueryKey], saveDraft);
}

export function useSaveSentLetterMutation(): DatabaseMutation<SentChange> {
  return useDatabaseMutation([lettersQueryKey], saveSentLetter);
}

export function useSaveLetterMutation(): DatabaseMutation<Letter> {
  return useDatabaseMutation([lettersQueryKey], ({ database }, letter: Letter) =>
    saveLetter(database, letter),
  );
}

/** Resolves to the deleted letter, which useSaveLetterMutation restores. */
export function useDeleteLetterMutation(): DatabaseMutation<Letter, Letter> {
  return useDatabaseMutation([lettersQueryKey], ({ database }, letter: Letter) => {
    deleteLetter(database, letter.id);
    return letter;
  });
}

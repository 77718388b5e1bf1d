import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import { isDeadlineNext } from '../../utils/checklist/dueStatus';
import { listTaskDateRows } from '../../utils/checklist/listTaskDateRows';
import type { Task } from '../../utils/checklist/task';
import { URGENCY_COLORS } from '../checklist/urgencyColors';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ClosedDayBanner } from './ClosedDayBanner';
import { InputDateRow } from './InputDateRow';
import { RenewalRow } from './RenewalRow';

export function TaskDates({ task }: { task: Task }): ReactNode {
  const { household, inputDates } = useChecklist();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const inputField = useContent().inputFields.find(({ id }) => id === task.template?.inputField);
  const inputDate = inputField ? (inputDates[inputField.id] ?? null) : null;
  const isOpen = task.state === 'open';
  const dateRows = isOpen ? listTaskDateRows(task, { move: household, inputField, inputDate, today }) : [];
  const nextDate = isDeadlineNext(task, today) ? task.deadlineDate : task.dueDate;
  const isKeyDateMissing = household.keyDate === null && task.template?.dueRule?.relativeTo === 'keyDate';
  return (
    <>
      <RowGroup>
        {inputField && <InputDateRow inputField={inputField} date={inputDate} />}
        {inputField?.isRecurring && task.state === 'done' && (
          <RenewalRow inputField={inputField} date={inputDate} />
        )}
        {dateRows.map(({ label, explanation, date, status }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={explanation}
            onPress={isKeyDateMissing ? () => router.navigate('/forms/move') : undefined}
            value={
              date !== null && (
                <View style={[styles.date, !isLargeText && styles.rightAligned]}>
                  <AppText variant="bodyStrong">{formatMediumDate(date, today)}</AppText>
                  {status && (
                    <AppText variant="secondaryStrong" color={URGENCY_COLORS[status.urgency]}>
                      {status.text}
                    </AppText>
                  )}
                </View>
              )
            }
          />
        ))}
      </RowGroup>
      {isOpen && nextDate !== null && <ClosedDayBanner dueDate={nextDate} earliestDate={task.earliestDate} />}
    </>
  );
}

const styles = StyleSheet.create({ date: { maxWidth: '100%' }, rightAligned: { alignItems: 'flex-end' } });

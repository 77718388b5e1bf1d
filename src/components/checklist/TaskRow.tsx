import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { describeTaskStatus, type TaskStatusContext } from '../../utils/checklist/describeTaskStatus';
import { isDeadlineNext } from '../../utils/checklist/dueStatus';
import { isBlocked } from '../../utils/checklist/rankTasks';
import { ASSIGNEE_LABELS } from '../../utils/checklist/task';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TaskCheckbox, type TaskCheckboxProps } from './TaskCheckbox';
import { URGENCY_COLORS } from './urgencyColors';

type TaskRowProps = TaskCheckboxProps & { statusContext: TaskStatusContext };

export const TaskRow = memo(function TaskRow({ task, statusContext, onToggle }: TaskRowProps): ReactNode {
  const isOpen = task.state === 'open';
  const isLocked = isOpen && isBlocked(task);
  const status = describeTaskStatus(task, statusContext);
  const statusColor = URGENCY_COLORS[status?.urgency ?? 'normal'];
  return (
    <View style={styles.row}>
      <TaskCheckbox task={task} onToggle={onToggle} />
      <Touchable onPress={() => router.navigate(`/tasks/${task.id}`)} style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyMedium" color={isOpen && !isLocked ? 'text' : 'textMuted'}>
            {task.title}
          </AppText>
          {status && (
            <View style={styles.status}>
              {isLocked && <Icon icon={Lock} color="textMuted" size={13} />}
              {isOpen && isDeadlineNext(task, statusContext.today) && (
                <Icon icon={AlarmClock} color={statusColor} size={13} />
              )}
              <AppText variant="secondary" color="textMuted" style={styles.statusText}>
                {status.dueText !== null && (
                  <AppText
                    variant={status.urgency === 'normal' ? 'secondary' : 'secondaryStrong'}
                    color={statusColor}
                  >
                    {status.dueText}
                  </AppText>
                )}
                {status.dueText !== null && status.detailText !== '' && ' · '}
                {status.detailText}
              </AppText>
            </View>
          )}
        </View>
        {isOpen && task.assignee !== 'any' && <Badge label={ASSIGNEE_LABELS[task.assignee]} />}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 60 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: '60%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
});

import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isBlocked } from '../../utils/checklist/rankTasks';
import type { Task } from '../../utils/checklist/task';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';

export type TaskCheckboxProps = { task: Task; onToggle: (task: Task) => Promise<void> };

/** Draws the new state at once, and the stored state again once `onToggle` has resolved. */
export function TaskCheckbox({ task, onToggle }: TaskCheckboxProps): ReactNode {
  const isOpen = task.state === 'open';
  const [isChecked, setIsChecked] = useOptimistic(!isOpen);

  async function toggleTask(): Promise<void> {
    setIsChecked(isOpen && !isBlocked(task));
    await onToggle(task);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isChecked}
      onPress={() => startTransition(toggleTask)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} isNotApplicable={task.state === 'na'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' } });

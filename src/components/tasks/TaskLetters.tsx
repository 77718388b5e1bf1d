import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function TaskLetters({ taskId }: { taskId: string }): ReactNode {
  const letters = useContent().letters.filter((letter) => letter.taskIds.includes(taskId));
  return (
    <RowGroup>
      {letters.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={Mail}
          tone="accent"
          title={title}
          subtitle="Write the German letter"
          onPress={() => router.push(`/letters/new/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Recycle from 'lucide-react-native/icons/recycle';
import { memo, type ReactNode } from 'react';
import type { SearchItem } from '../../utils/search/searchItems';
import { joinDetails } from '../../utils/text/joinDetails';
import { ListRow } from '../ui/ListRow';

export const SearchResultRow = memo(function SearchResultRow({ item }: { item: SearchItem }): ReactNode {
  const { kind, record } = item;
  switch (kind) {
    case 'guide':
      return (
        <ListRow
          icon={BookOpen}
          title={record.title}
          subtitle={joinDetails(['Guide', record.summary])}
          onPress={() => router.navigate(`/guides/${record.id}`)}
        />
      );
    case 'task':
      return (
        <ListRow
          icon={ListChecks}
          tone="accent"
          title={record.title}
          subtitle={joinDetails([
            record.template ? 'Task' : 'Your own task',
            record.template?.topic,
            record.state === 'done' && 'Done',
          ])}
          onPress={() => router.navigate(`/tasks/${record.id}`)}
        />
      );
    case 'contact':
      return (
        <ListRow
          icon={Phone}
          tone="danger"
          title={record.label}
          subtitle={record.whenToCall}
          onPress={() => router.navigate('/emergency')}
        />
      );
    case 'letter':
      return (
        <ListRow
          icon={Mail}
          tone="accent"
          title={record.title}
          subtitle={joinDetails(['German letter', record.summary])}
          onPress={() => router.navigate(`/letters/new/${record.id}`)}
        />
      );
    case 'place':
      return (
        <ListRow
          icon={MapPin}
          tone="warning"
          title={record.name}
          subtitle={joinDetails(['Place', record.area])}
          onPress={() => router.navigate(`/places/${record.id}`)}
        />
      );
    case 'term':
      return (
        <ListRow
          icon={BookA}
          tone="neutral"
          title={record.term}
          subtitle={joinDetails(['Glossary', record.meaning ?? record.definition])}
          onPress={() => router.push({ pathname: '/glossary', params: { query: record.term } })}
        />
      );
    case 'waste':
      return (
        <ListRow
          icon={Recycle}
          tone="neutral"
          title={record.name}
          subtitle={`Which bin? ${record.bin.name}`}
          onPress={() => router.push({ pathname: '/which-bin', params: { query: record.name } })}
        />
      );
  }
});

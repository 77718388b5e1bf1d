import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Recycle from 'lucide-react-native/icons/recycle';
import { memo, type ReactNode } from 'react';
import type { SearchItem } from '../../utils/search/searchItems';
import { joinDetails } from '../../utils/text/joinDetails';
import { ContactRow } from '../emergency/ContactRow';
import { GuideRow } from '../guides/GuideRow';
import { PlaceRow } from '../places/PlaceRow';
import { ListRow } from '../ui/ListRow';

export const SearchResultRow = memo(function SearchResultRow({ item }: { item: SearchItem }): ReactNode {
  const { kind, record } = item;
  switch (kind) {
    case 'guide':
      return <GuideRow guide={record} subtitle={joinDetails(['Guide', record.summary])} />;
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
      return <ContactRow contact={record} />;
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
      return <PlaceRow place={record} />;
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

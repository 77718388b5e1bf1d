import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { RowGroup } from '../ui/Card';
import { TabHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

type MenuItem = { title: string; subtitle: string; icon: LucideIcon; tone?: Tone; route: string };

const MENU_GROUPS: MenuItem[][] = [
  [
    {
      title: 'Guides',
      subtitle: 'Allowances, driving and daily life',
      icon: BookOpen,
      route: '/guides',
    },
    {
      title: 'Letters',
      subtitle: 'German notices and when to mail them',
      icon: Mail,
      route: '/letters',
    },
    { title: 'Dates', subtitle: 'Appointments and deadlines in one list', icon: Calendar, route: '/dates' },
  ],
  [
    {
      title: 'Holidays and hours',
      subtitle: 'What’s closed, and when',
      icon: CalendarOff,
      tone: 'warning',
      route: '/holidays',
    },
    {
      title: 'Glossary',
      subtitle: 'Military and German terms',
      icon: Languages,
      tone: 'warning',
      route: '/glossary',
    },
    {
      title: 'Emergency',
      subtitle: 'German and on-base numbers',
      icon: Siren,
      tone: 'danger',
      route: '/emergency',
    },
  ],
  [
    {
      title: 'Team Up',
      subtitle: 'One checklist on two phones',
      icon: Users,
      tone: 'neutral',
      route: '/team-up',
    },
    {
      title: 'Settings',
      subtitle: 'Your move, reminders and backup',
      icon: Settings,
      tone: 'neutral',
      route: '/settings',
    },
  ],
];

export function MoreScreen(): ReactNode {
  return (
    <Screen presentation="tab" header={<TabHeader title="More" />}>
      {MENU_GROUPS.map((items, groupIndex) => (
        <RowGroup key={groupIndex}>
          {items.map(({ route, ...rowProps }) => (
            <ListRow key={route} {...rowProps} onPress={() => router.navigate(route)} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}

import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgenda } from '../../services/appointments/useAgenda';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { listPastSections, listUpcomingSections } from '../../utils/appointments/agendaSections';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import { DetailHeader } from '../ui/Headers';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { AgendaRow } from './AgendaRow';

type Period = 'upcoming' | 'past';

const PERIOD_OPTIONS = createOptions<Period>({ upcoming: 'Upcoming', past: 'Past' });
const ADD_ACTION = {
  label: 'Add appointment',
  icon: Plus,
  onPress: () => router.navigate('/forms/appointment'),
};

export function AgendaScreen(): ReactNode {
  const agenda = useAgenda();
  const today = useToday();
  const { holidays } = useContent();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('upcoming');
  const hasPastItems = agenda.pastItems.length > 0;
  const period = hasPastItems ? selectedPeriod : 'upcoming';
  const sections = period === 'past' ? listPastSections(agenda) : listUpcomingSections(agenda, today);

  const header = (
    <>
      <DetailHeader title="Dates" />
      {hasPastItems && (
        <View style={styles.periodControl}>
          <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setSelectedPeriod} />
        </View>
      )}
    </>
  );

  if (sections.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icons={[AlarmClock, Calendar, Bell]}
          title="Nothing coming up"
          message="Your appointments show up here, along with deadlines from your checklist, receipts and letters."
          action={ADD_ACTION}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      floatingAction={period === 'upcoming' && <FloatingButton {...ADD_ACTION} />}
    >
      <CardList
        sections={sections}
        getKey={({ kind, id }) => `${kind}/${id}`}
        renderRow={(item) => <AgendaRow item={item} today={today} holidays={holidays} />}
        initialCellCount={10}
        scrollResetKey={period}
        hasFloatingButton={period === 'upcoming'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodControl: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});

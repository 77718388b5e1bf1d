import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { tones, type Tone } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { formatMonth } from '../../utils/calendar/formatDate';
import { groupItems } from '../../utils/collections/groupItems';
import { HOLIDAY_LABELS } from '../../utils/holidays/formatHolidayTitle';
import { listClosureDays, type ClosureDay } from '../../utils/holidays/listClosureDays';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { CardList } from '../ui/CardList';
import { Chip, ChipScroller } from '../ui/Chip';
import { DateRow } from '../ui/DateRow';
import { EmptyState } from '../ui/EmptyState';
import { createOptions } from '../ui/options';
import { SourceNote } from '../ui/SourceNote';

type CountryFilter = ClosureDay['country'] | 'all';

const FILTER_OPTIONS = createOptions<CountryFilter>({ all: 'All', DE: 'German', US: 'US federal' });
const COUNTRY_STYLES = {
  DE: { label: HOLIDAY_LABELS.DE, tone: 'warning', icon: Store },
  US: { label: HOLIDAY_LABELS.US, tone: 'primary', icon: Building },
} as const;

function getDayStyle({ scope, country }: ClosureDay): { label: string; tone: Tone } {
  if (scope === 'specialDay') return { label: 'Hours may differ', tone: 'neutral' };
  return scope === 'state' ? { label: 'German state holiday', tone: 'warning' } : COUNTRY_STYLES[country];
}

function ClosureDayRow({ day }: { day: ClosureDay }): ReactNode {
  const { label, tone } = getDayStyle(day);
  return (
    <DateRow date={day.date} tone={tone} title={day.name}>
      <AppText variant="secondary" color="textMuted">
        <AppText variant="secondaryStrong" color={tones[tone].foreground}>
          {label}
        </AppText>
        {day.germanName && ` · ${day.germanName}`}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {day.closures}
      </AppText>
    </DateRow>
  );
}

export function HolidayCalendar(): ReactNode {
  const content = useContent();
  const today = useToday();
  const [countryFilter, setCountryFilter] = useState<CountryFilter>('all');
  const matchesFilter = ({ country }: Pick<ClosureDay, 'country'>): boolean =>
    countryFilter === 'all' || country === countryFilter;
  const daysByMonth = groupItems(listClosureDays(content, today).filter(matchesFilter), ({ date }) =>
    formatMonth(date),
  );
  const closures = content.holidayClosures.filter(matchesFilter);
  return (
    <CardList
      sections={[...daysByMonth].map(([title, items]) => ({ title, items }))}
      getKey={({ date, country, name }) => `${date}:${country}:${name}`}
      renderRow={(day) => <ClosureDayRow day={day} />}
      initialCellCount={8}
      header={
        <View style={styles.header}>
          <ChipScroller>
            {FILTER_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === countryFilter}
                onPress={() => setCountryFilter(value)}
              />
            ))}
          </ChipScroller>
          {closures.map(({ country, advice }) => {
            const { label, tone, icon } = COUNTRY_STYLES[country];
            return <Banner key={country} icon={icon} tone={tone} title={`On a ${label}:`} message={advice} />;
          })}
        </View>
      }
      footer={<SourceNote sourceIds={closures.flatMap(({ sourceIds }) => sourceIds)} />}
      emptyState={
        <EmptyState
          icons={[Store, CalendarDays, Building]}
          title="This calendar has run out"
          message="New dates arrive with content updates."
          action={{ label: 'Open Settings', onPress: () => router.navigate('/settings') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useGermanToday } from '../../services/time/useClockValue';
import { spacing } from '../../theme/dimensions';
import { formatWeekday } from '../../utils/calendar/formatDate';
import { getWeekdayIndex, listConsecutiveDates } from '../../utils/calendar/isoDate';
import type { Place } from '../../utils/content/placeSchema';
import { findClosureReason } from '../../utils/places/openingStatus';
import { formatTimeRange, parseWeeklyHours } from '../../utils/places/weeklyHours';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

/** The hours of the next seven days, with holidays applied. Renders nothing if the hours are unknown. */
export function PlaceHours({ place }: { place: Place }): ReactNode {
  const { holidays } = useContent();
  const today = useGermanToday();
  const weeklyHours = parseWeeklyHours(place.hours);
  if (!weeklyHours) return null;

  const notes = [
    place.closesOnHolidays && `Expect it to be closed on ${place.onBase ? 'US federal' : 'German'} holidays.`,
    place.closesOnLastWorkday && 'Closed on the last workday of each month.',
    place.hoursNote,
  ].filter(Boolean);
  return (
    <Section title="Next 7 days" detail="German time">
      <Card>
        {listConsecutiveDates(today, 7).map((date) => {
          const hoursText = weeklyHours[getWeekdayIndex(date)]?.map(formatTimeRange).join('\n');
          const closureReason = hoursText && findClosureReason(place, date, holidays);
          return (
            <View key={date} accessible style={styles.day}>
              <AppText variant={date === today ? 'bodyStrong' : 'body'}>{formatWeekday(date)}</AppText>
              {closureReason ? (
                <AppText color="warning" style={styles.hours}>
                  Closed for {closureReason}
                </AppText>
              ) : (
                <AppText color={hoursText ? 'text' : 'textMuted'} isTabular style={styles.hours}>
                  {hoursText || 'Closed'}
                </AppText>
              )}
            </View>
          );
        })}
        {notes.length > 0 && (
          <AppText variant="secondary" color="textMuted">
            {notes.join(' ')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  hours: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});

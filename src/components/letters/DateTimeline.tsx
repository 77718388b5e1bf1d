import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { formatDateWithYear, formatMediumDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type TimelineStep = { date: IsoDate; label: string };

type DateTimelineProps = {
  /** Null steps are omitted. */
  steps: (TimelineStep | null)[];
  highlightIndex?: number;
  highlightColor: 'accent' | 'primary';
  today: IsoDate;
  /** Remarks on the dates, shown below a divider. */
  notes?: { title?: string; message: string }[];
};

const DOT_SIZE = 12;

/** A column has room for the weekday or the year, not both. */
function formatStepDate(date: IsoDate, today: IsoDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMediumDate(date) : formatDateWithYear(date);
}

export function DateTimeline({
  steps,
  highlightIndex = 0,
  highlightColor,
  today,
  notes = [],
}: DateTimelineProps): ReactNode {
  const styles = useStyles();
  const highlight = useTheme().colors[highlightColor];
  return (
    <Card>
      <View style={styles.steps}>
        {steps
          .filter((step) => step !== null)
          .map(({ date, label }, index) => (
            <View key={label} accessible style={styles.step}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.dot,
                    index === highlightIndex && { borderColor: highlight, backgroundColor: highlight },
                  ]}
                />
                <View style={styles.line} />
              </View>
              <AppText variant="label" color={index === highlightIndex ? highlightColor : 'text'}>
                {formatStepDate(date, today)}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
      </View>
      {notes.map(({ title, message }) => (
        <View key={message} style={styles.note}>
          {title !== undefined && (
            <AppText variant="secondaryStrong" color="accent">
              {title}
            </AppText>
          )}
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.md },
  step: { flexGrow: 1, maxWidth: '100%' },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.control,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
}));

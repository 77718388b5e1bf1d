import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../services/time/useClockValue';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { formatLongDate } from '../../utils/calendar/formatDate';
import {
  calculateCountdown,
  formatCountdown,
  KEY_DAY_TITLES,
  type Countdown,
} from '../../utils/checklist/countdown';
import type { Move } from '../../utils/checklist/household';
import type { ProgressCounts } from '../../utils/checklist/taskSections';
import { Landscape } from '../illustrations/Landscape';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

const CARD_HEIGHT = 164;
const CASTLE_WIDTH = 100;

type CountdownText = { caption: string; figure?: string; headline: string };

function describeCountdown(countdown: Countdown, dateText: string): CountdownText {
  if (countdown.kind === 'settled')
    return { caption: 'Living in the Palatinate', headline: 'At home in K‑Town' };
  const isArrival = countdown.event === 'arrival';
  switch (countdown.kind) {
    case 'noDate':
      return {
        caption: `No ${countdown.event} date yet`,
        headline: isArrival ? 'K‑Town is ahead' : 'Time to wrap up',
      };
    case 'before':
      return {
        caption: `${isArrival ? 'Arriving' : 'Leaving'} ${dateText}`,
        figure: String(countdown.dayCount),
        headline: countdown.dayCount === 1 ? 'day to go' : 'days to go',
      };
    case 'today':
      return {
        caption: isArrival ? 'Willkommen! You made it.' : 'Auf Wiedersehen, and safe travels.',
        headline: KEY_DAY_TITLES[countdown.event],
      };
    case 'after':
      return {
        caption: `${isArrival ? 'Arrived' : 'Left'} ${dateText}`,
        figure: `Day ${countdown.dayCount}`,
        headline: `since ${countdown.event}`,
      };
  }
}

type CountdownCardProps = Pick<Move, 'phase' | 'keyDate'> & { progress?: ProgressCounts };

export function CountdownCard({ phase, keyDate, progress }: CountdownCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const countdown = calculateCountdown({ phase, keyDate }, today);
  const { caption, figure, headline } = describeCountdown(
    countdown,
    keyDate ? formatLongDate(keyDate, today) : '',
  );
  return (
    <View style={styles.card}>
      <Landscape height={CARD_HEIGHT} />
      <AppText variant="secondaryStrong" color="onHeroMuted">
        {caption}
      </AppText>
      <View
        accessible
        role="heading"
        aria-label={formatCountdown(countdown) ?? headline}
        style={styles.countdown}
      >
        {figure !== undefined && (
          <AppText variant={countdown.kind === 'after' ? 'figure' : 'countdown'} color="onHero">
            {figure}
          </AppText>
        )}
        <AppText variant={figure === undefined ? 'title' : 'subtitle'} color="onHero" style={styles.headline}>
          {headline}
        </AppText>
      </View>
      {progress && (
        <View style={styles.progress}>
          <AppText variant="secondaryStrong" color="onHero">
            {progress.doneCount} of {progress.totalCount} tasks done
          </AppText>
          <ProgressBar
            label="Checklist progress"
            fraction={progress.fraction}
            color="heroAccent"
            trackColor="heroTrack"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: CARD_HEIGHT,
    padding: spacing.lg,
    paddingRight: CASTLE_WIDTH,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  countdown: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  headline: { flexShrink: 1 },
  progress: { maxWidth: 172, gap: spacing.xs, marginTop: spacing.sm },
}));

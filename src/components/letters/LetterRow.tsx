import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { describeNextStep } from '../../utils/letters/describeNextStep';
import type { Letter } from '../../utils/letters/letter';
import { needsAction, type LetterSummary } from '../../utils/letters/summarizeLetter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { getTemplateIcon } from './templateIcons';

const STATUS_BADGES: Record<Letter['status'], { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'primary' },
};

export function LetterRow({ summary, today }: { summary: LetterSummary; today: IsoDate }): ReactNode {
  const { letter, template, title, recipientName } = summary;
  const isLargeText = useIsLargeText();
  const nextStep = describeNextStep(summary, today);
  const isActionNeeded = needsAction(summary);
  return (
    <ListRow
      icon={getTemplateIcon(template)}
      tone={isActionNeeded ? 'accent' : 'primary'}
      title={title}
      subtitle={
        <>
          {recipientName && `${recipientName}\n`}
          {isActionNeeded ? (
            <AppText variant="secondaryStrong" color="accent">
              {nextStep}
            </AppText>
          ) : (
            nextStep
          )}
        </>
      }
      value={
        <View style={isLargeText ? styles.largeTextStatus : styles.status}>
          <Badge {...STATUS_BADGES[letter.status]} />
        </View>
      }
      trailing={null}
      onPress={() => router.navigate(`/letters/${letter.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the longest status, so that on a narrow screen every row moves its badge below the text.
  status: { minWidth: 84, alignItems: 'flex-end' },
  largeTextStatus: { width: '100%', flexDirection: 'row' },
});

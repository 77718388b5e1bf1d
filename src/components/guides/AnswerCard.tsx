import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function AnswerCard({ answer }: { answer: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Lightbulb} color="heroAccent" size={18} />
        <AppText role="heading" variant="label" color="heroAccent" style={styles.label}>
          The short answer
        </AppText>
      </View>
      <AppText color="onHero" selectable>
        {answer}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.hero, backgroundColor: colors.hero },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const AVATAR_SIZE = 76;

function Avatar({ name, tone }: { name: string; tone: Tone }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const [initial] = name.toUpperCase();
  return (
    <View style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <AppText variant="title" color={foreground}>
        {initial}
      </AppText>
    </View>
  );
}

export function PartnerHeading({
  nickname,
  partnerName,
}: {
  nickname: string;
  partnerName: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.avatars}>
        <Avatar name={nickname} tone="primary" />
        <Avatar name={partnerName} tone="accent" />
      </View>
      <AppText role="heading" variant="title" isCentered>
        You and {partnerName}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
  },
}));

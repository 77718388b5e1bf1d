import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Receipt from 'lucide-react-native/icons/receipt';
import Siren from 'lucide-react-native/icons/siren';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TILES = [
  { label: 'Checklist', icon: ListChecks, route: '/checklist' },
  { label: 'Budget', icon: Wallet, route: '/money?section=budget' },
  { label: 'Receipts', icon: Receipt, route: '/money?section=receipts' },
  { label: 'Guides', icon: BookOpen, route: '/guides' },
  { label: 'Map', icon: MapIcon, route: '/explore?section=map' },
  { label: 'Directory', icon: Building, route: '/explore?section=directory' },
  { label: 'Emergency', icon: Siren, route: '/emergency' },
  { label: 'Events', icon: Ticket, route: '/explore?section=events' },
  { label: 'Dates', icon: Calendar, route: '/dates' },
  { label: 'Letters', icon: Mail, route: '/letters' },
];

export const FeatureTiles = memo(function FeatureTiles(): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {TILES.map(({ label, icon, route }) => (
        <Touchable
          key={label}
          onPress={() => router.navigate(route)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <View style={styles.iconBox}>
            <Icon icon={icon} color={icon === Siren ? 'danger' : 'primary'} size={24} />
          </View>
          <AppText variant="badge">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  wideTile: { minWidth: '50%' },
  iconBox: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

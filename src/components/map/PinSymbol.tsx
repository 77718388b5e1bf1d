import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '../../theme/colors';
import { radii, shadows } from '../../theme/dimensions';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import type { Place } from '../../utils/content/placeSchema';
import { PIN_SIZE } from '../../utils/map/layOutCaptions';
import { PLACE_CATEGORY_STYLES } from '../places/placeCategories';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const LARGE_PIN_PLACE_COUNT = 10;

/** The category icon of one place, or the count of several. Mixed categories get the primary color. */
export function PinSymbol({
  places,
  isSelected,
}: {
  places: readonly Place[];
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [category, ...otherCategories] = new Set(places.map((place) => place.category));
  const categoryStyle = category && otherCategories.length === 0 ? PLACE_CATEGORY_STYLES[category] : null;
  const backgroundColor = isSelected
    ? colors.text
    : colors[tones[categoryStyle?.tone ?? 'primary'].foreground];
  return (
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          styles.circle,
          places.length >= LARGE_PIN_PLACE_COUNT && styles.largeCircle,
          { backgroundColor },
        ]}
      >
        {categoryStyle && places.length === 1 ? (
          <Icon icon={categoryStyle.icon} color="onPrimary" size={16} />
        ) : (
          <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {places.length}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: shadows.raised,
  },
  largeCircle: { width: 42, height: 42 },
}));

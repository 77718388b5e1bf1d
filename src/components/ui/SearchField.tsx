import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { getMaxFontScale, typography } from '../../theme/typography';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        cursorColor={colors.primary}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
        onChangeText={onChange}
        placeholder={isLargeText ? 'Search' : placeholder}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <IconButton icon={X} variant="plain" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, subtitle, icon, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      value={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.paper}
          trackColor={{ false: colors.control, true: colors.primary }}
        />
      }
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Coins from 'lucide-react-native/icons/coins';
import Milk from 'lucide-react-native/icons/milk';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Recycle from 'lucide-react-native/icons/recycle';
import Sofa from 'lucide-react-native/icons/sofa';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { binColors } from '../../theme/binColors';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import type { WasteBin } from '../../utils/content/wasteBinSchema';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

type Appearance = { icon: LucideIcon } & ({ binColor: keyof typeof binColors } | { tone: Tone });

const TILE_SIZE = 48;

/** Only the bins that stand at a home have a color of their own. */
const APPEARANCES: Record<WasteBin['id'], Appearance> = {
  packaging: { icon: Milk, binColor: 'yellow' },
  paper: { icon: Newspaper, binColor: 'blue' },
  organic: { icon: Apple, binColor: 'brown' },
  residual: { icon: Trash, binColor: 'gray' },
  glass: { icon: BottleWine, tone: 'primary' },
  deposit: { icon: Coins, tone: 'primary' },
  hazardous: { icon: BatteryWarning, tone: 'danger' },
  bulk: { icon: Sofa, tone: 'accent' },
  special: { icon: Recycle, tone: 'neutral' },
};

export function BinTile({ binId }: { binId: WasteBin['id'] }): ReactNode {
  const appearance = APPEARANCES[binId];
  if ('tone' in appearance) return <IconTile {...appearance} size={TILE_SIZE} />;
  const { background, foreground } = binColors[appearance.binColor];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon icon={appearance.icon} color={foreground} size={TILE_SIZE / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});

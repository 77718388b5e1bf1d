import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import type { WasteBin, WasteItem } from '../../utils/content/wasteBinSchema';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { BinTile } from './BinTile';

type BinCardProps = {
  bin: WasteBin;
  /** The items that a query found in `bin`. If omitted, the card lists all of the bin's items. */
  matchedItems?: readonly WasteItem[];
};

export function BinCard({ bin, matchedItems }: BinCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <BinTile binId={bin.id} />
        <View style={styles.names}>
          <AppText role="heading" variant="sectionTitle">
            {bin.name}
          </AppText>
          <AppText variant="secondary" color="textMuted" accessibilityLanguage="de">
            {bin.germanName}
          </AppText>
        </View>
      </View>
      {matchedItems?.map(({ name, note }) => (
        <Banner
          key={name}
          icon={Check}
          tone="primary"
          title={note === undefined ? name : `${name}.`}
          message={note}
        />
      ))}
      <AppText>{bin.instructions}</AppText>
      {!matchedItems && (
        <AppText variant="secondary" color="textMuted">
          {joinDetails(bin.items.map((item) => item.name))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});

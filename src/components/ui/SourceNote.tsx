import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/dimensions';
import { formatSourceLabel } from '../../utils/content/formatSourceLabel';
import type { Source } from '../../utils/content/sourceSchema';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useOpenLink } from './useOpenLink';

function SourceRow({ source }: { source: Source }): ReactNode {
  const openLink = useOpenLink();
  const { url } = source;
  const content = (
    <>
      <Icon icon={Landmark} color="textMuted" size={15} />
      <AppText variant="secondary" color="textMuted" style={styles.label}>
        Source: {formatSourceLabel(source)}
      </AppText>
    </>
  );
  if (!url) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.row}>
      {content}
      <Icon icon={ExternalLink} color="control" size={15} />
    </Touchable>
  );
}

/** Lists each cited source once, with publisher, title and date. */
export function SourceNote({ sourceIds }: { sourceIds: readonly string[] }): ReactNode {
  const { sources } = useContent();
  const citedSources = [...new Set(sourceIds)].flatMap(
    (sourceId) => sources.find(({ id }) => id === sourceId) ?? [],
  );
  return (
    <View>
      {citedSources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});

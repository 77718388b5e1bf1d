import MarkdownIt from 'markdown-it';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { radii, spacing } from '../../theme/dimensions';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { RowGroup } from './Card';
import { ListItem } from './ListItem';
import { useOpenLink } from './useOpenLink';

function Link({ target, children }: { target: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <Text role="link" onPress={() => openLink(target)} style={[styles.link, { color: colors.primary }]}>
      {children}
    </Text>
  );
}

function Callout({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.callout, { backgroundColor: colors.warningMuted }]}>{children}</View>;
}

// The typographer option would turn "(c)" in a statute reference into a copyright sign.
const markdownParser = MarkdownIt({ typographer: false });

const RENDER_RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.blocks}>
      {children}
    </View>
  ),
  paragraph: ({ key }, children) => <View key={key}>{children}</View>,
  heading2: ({ key }, children) => (
    <View key={key} style={styles.heading}>
      {children}
    </View>
  ),
  heading3: ({ key }, children) => <View key={key}>{children}</View>,
  textgroup: ({ key }, children, [parent]) => {
    if (parent?.type === 'heading2')
      return (
        <AppText key={key} role="heading" variant="sectionTitle">
          {children}
        </AppText>
      );
    if (parent?.type === 'heading3')
      return (
        <AppText key={key} role="heading" variant="bodyStrong">
          {children}
        </AppText>
      );
    if (parent?.type === 'th')
      return (
        <AppText key={key} variant="secondaryStrong">
          {children}
        </AppText>
      );
    return (
      <AppText key={key} variant={parent?.type === 'td' ? 'secondary' : 'body'}>
        {children}
      </AppText>
    );
  },
  text: ({ content }) => content,
  softbreak: () => ' ',
  strong: ({ key }, children) => (
    <Text key={key} style={styles.strong}>
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  link: ({ key, attributes }, children) => (
    <Link key={key} target={String(attributes.href)}>
      {children}
    </Link>
  ),
  blockquote: ({ key }, children) => <Callout key={key}>{children}</Callout>,
  bullet_list: ({ key }, children) => (
    <View key={key} style={styles.list}>
      {children}
    </View>
  ),
  ordered_list: ({ key }, children) => (
    <View key={key} style={styles.blocks}>
      {children}
    </View>
  ),
  list_item: ({ key, index }, children, [parent]) => (
    <ListItem key={key} number={parent?.type === 'ordered_list' ? index + 1 : undefined}>
      {children}
    </ListItem>
  ),
  table: ({ key }, children) => <RowGroup key={key}>{children}</RowGroup>,
  thead: (_node, children) => children,
  tbody: (_node, children) => children,
  tr: ({ key }, children) => (
    <View key={key} style={styles.tableRow}>
      {children}
    </View>
  ),
  th: ({ key }, children) => (
    <View key={key} style={styles.tableCell}>
      {children}
    </View>
  ),
  td: ({ key }, children) => (
    <View key={key} style={styles.tableCell}>
      {children}
    </View>
  ),
};

/** Renders content Markdown: level 2 and 3 headings, lists, tables, links, and a block quote as a caution. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  list: { gap: spacing.sm },
  heading: { marginTop: spacing.sm },
  strong: { fontFamily: fontFamilies.semibold },
  emphasis: { fontFamily: fontFamilies.medium },
  link: { fontFamily: fontFamilies.medium, textDecorationLine: 'underline' },
  callout: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.field },
  tableRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tableCell: { flex: 1 },
});

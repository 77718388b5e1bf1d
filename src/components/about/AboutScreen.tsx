import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useDependencies } from '../../services/dependencies';
import { radii, spacing } from '../../theme/dimensions';
import { formatDateWithYear } from '../../utils/calendar/formatDate';
import { Landscape } from '../illustrations/Landscape';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { DetailHeader } from '../ui/Headers';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useOpenLink } from '../ui/useOpenLink';
import { DATA_CREDITS } from './dataCredits';

const PICTURE_HEIGHT = 150;

export function AboutScreen(): ReactNode {
  const { appVersion } = useDependencies();
  const content = useContent();
  const openLink = useOpenLink();
  return (
    <Screen header={<DetailHeader title="About" />}>
      <View style={styles.picture}>
        <Landscape height={PICTURE_HEIGHT} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Hallo K-Town
        </AppText>
        <AppText color="textMuted">
          For US military families moving to, living in and leaving Kaiserslautern.
        </AppText>
      </View>
      <Section title="Disclaimer">
        <Card>
          <AppText>
            Hallo K-Town is independent. It isn’t affiliated with or endorsed by the US military or any
            government.
          </AppText>
          <AppText>
            Its guidance, estimates and letters are general information, not legal, tax or medical advice.
            Rules change, so verify dates and amounts with the responsible office.
          </AppText>
        </Card>
      </Section>
      <Section title="Versions">
        <RowGroup>
          <ListRow title="App" subtitle={`Version ${appVersion}`} />
          <ListRow
            title="Tasks, guides and places"
            subtitle={`Version ${content.version}, published ${formatDateWithYear(content.publishedAt.slice(0, 10))}`}
          />
        </RowGroup>
      </Section>
      <Section title="Credits">
        <RowGroup>
          {DATA_CREDITS.map(({ subject, attribution, url }) => (
            <ListRow
              key={subject}
              title={subject}
              subtitle={attribution}
              trailing={url ? <Icon icon={ExternalLink} color="control" /> : null}
              onPress={url ? () => openLink(url) : undefined}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary" color="textMuted">
          Each task, guide and place names its own sources.
        </AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_HEIGHT, borderRadius: radii.hero, overflow: 'hidden' },
  heading: { gap: spacing.xs },
});

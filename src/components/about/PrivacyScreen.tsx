import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useSystemBackupExclusion } from '../../services/storage/useSystemBackupExclusion';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen(): ReactNode {
  const { hasFailed } = useSystemBackupExclusion();
  return (
    <Screen header={<DetailHeader title="Privacy" />}>
      <AppText role="heading" variant="title">
        Your answers stay on this phone
      </AppText>
      <AppText color="textMuted">
        There’s no account, no ads and no tracking. We can’t read anything you enter.
      </AppText>
      {hasFailed && (
        <Banner
          icon={CloudAlert}
          title="Your data may be in this phone’s iCloud backup."
          message="The app couldn’t exclude it, and tries again each time it opens."
        />
      )}
      {PRIVACY_SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

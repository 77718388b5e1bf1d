import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChecklistQuery } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { spacing } from '../../theme/dimensions';
import type { Contact } from '../../utils/content/emergencySchema';
import { applyStatusHighlights } from '../../utils/emergency/applyStatusHighlights';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { MarkdownBody } from '../ui/MarkdownBody';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceNote } from '../ui/SourceNote';
import { ContactRow } from './ContactRow';
import { DsnConverter } from './DsnConverter';
import { EmergencyRooms } from './EmergencyRooms';
import { EmergencyTiles } from './EmergencyTiles';
import { PhraseCard } from './PhraseCard';

function ContactSection({
  title,
  contacts,
  notice,
}: {
  title: string;
  contacts: Contact[];
  notice?: ReactNode;
}): ReactNode {
  if (contacts.length === 0) return null;
  return (
    <Section title={title}>
      {notice}
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}

function EmergencyTips(): ReactNode {
  const { emergencyTips } = useContent();
  return (
    <Section title="Good to know">
      <RowGroup>
        {emergencyTips.map(({ title, body }) => (
          <View key={title} style={styles.tip}>
            <AppText variant="bodyStrong">{title}</AppText>
            <MarkdownBody markdown={body} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

function CollapsedSources({ sourceIds }: { sourceIds: string[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <SourceNote sourceIds={sourceIds} />;
  return <Button label="Show sources" variant="text" onPress={() => setIsExpanded(true)} />;
}

/** Opens before onboarding and while the database is unreadable, so it must work without stored data. */
export function EmergencyScreen(): ReactNode {
  const content = useContent();
  const { emergencyPhrases, emergencyTips, dsnPrefixes, places } = content;
  const status = useChecklistQuery()?.household.status ?? null;
  const contacts = applyStatusHighlights(content.contacts, status);
  const listGroupContacts = (group: Contact['group']): Contact[] =>
    contacts.filter((contact) => contact.group === group && !contact.highlight);
  const hasUnconfirmedNumber = contacts.some(
    ({ highlight, confirmedOn }) => highlight !== 'ambulance' && highlight !== 'police' && !confirmedOn,
  );
  return (
    <Screen header={<DetailHeader title="Emergency" />}>
      <EmergencyTiles contacts={contacts} />
      <ContactSection
        title="Sick or in crisis"
        contacts={contacts.filter(({ highlight }) => highlight === 'urgentCare')}
      />
      <PhraseCard phrases={emergencyPhrases} />
      <DeferredContent>
        <EmergencyRooms places={places} />
        <ContactSection
          title="On base"
          contacts={listGroupContacts('onBase')}
          notice={
            hasUnconfirmedNumber && (
              <Banner
                icon={Info}
                title="Numbers other than 112 and 110 may have changed."
                message="If anyone is in danger, call 112 first."
              />
            )
          }
        />
        <ContactSection title="German services" contacts={listGroupContacts('german')} />
        <ContactSection title="Support lines" contacts={listGroupContacts('support')} />
        <DsnConverter dsnPrefixes={dsnPrefixes} />
        <EmergencyTips />
        <CollapsedSources
          sourceIds={[...contacts, ...emergencyTips, ...dsnPrefixes].flatMap(({ sourceIds }) => sourceIds)}
        />
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ tip: { gap: spacing.xs, padding: spacing.lg } });

import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { spacing } from '../../theme/dimensions';
import { PHASE_LABELS, STATUS_LABELS } from '../../utils/checklist/household';
import type { GuideTopic } from '../../utils/content/guideSchema';
import { filterGuidesByStatus, groupGuides, GUIDE_TOPIC_LABELS } from '../../utils/guides/selectGuides';
import { formatCount } from '../../utils/text/formatCount';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';
import { Chip, ChipScroller } from '../ui/Chip';
import { DetailHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { GuideRow } from './GuideRow';
import { LookupShortcuts } from './LookupShortcuts';

export function GuidesScreen(): ReactNode {
  const { status, phase } = useHousehold();
  const guides = filterGuidesByStatus(useContent().guides, status);
  const [selectedTopic, setSelectedTopic] = useState<GuideTopic | null>(null);

  const sections = groupGuides(guides, phase);
  const sortedGuides = sections.flatMap((section) => section.items);
  const topics = [...new Set(sortedGuides.map((guide) => guide.topic))];
  const visibleSections =
    selectedTopic === null
      ? sections
      : [
          {
            title: GUIDE_TOPIC_LABELS[selectedTopic],
            items: sortedGuides.filter(({ topic }) => topic === selectedTopic),
          },
        ];

  const listHeader = (
    <View style={styles.listHeader}>
      <View>
        <AppText role="heading" variant="title">
          Guides
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails([formatCount(guides.length, 'guide'), STATUS_LABELS[status], PHASE_LABELS[phase]])}
        </AppText>
      </View>
      <LookupShortcuts />
      <ChipScroller>
        <Chip label="All" isSelected={selectedTopic === null} onPress={() => setSelectedTopic(null)} />
        {topics.map((topic) => (
          <Chip
            key={topic}
            label={GUIDE_TOPIC_LABELS[topic]}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipScroller>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <DetailHeader
          actions={<IconButton icon={Search} label="Search" onPress={() => router.navigate('/search')} />}
        />
      }
    >
      <CardList
        header={listHeader}
        sections={visibleSections}
        getKey={(guide) => guide.id}
        renderRow={(guide) => <GuideRow guide={guide} />}
        initialCellCount={9}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md, paddingBottom: spacing.sm } });

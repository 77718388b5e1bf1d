import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { filterGuidesByStatus } from '../../utils/guides/selectGuides';
import { buildMapsUrl, getMapsTarget } from '../../utils/places/mapsLink';
import { useDialer } from '../emergency/useDialer';
import { GuideRow } from '../guides/GuideRow';
import { TaskLinkSection } from '../tasks/TaskLinkSection';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { RowGroup } from '../ui/Card';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SourceNote } from '../ui/SourceNote';
import { useOpenLink } from '../ui/useOpenLink';
import { FavoriteButton } from './FavoriteButton';
import { PLACE_CATEGORY_STYLES } from './placeCategories';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHours } from './PlaceHours';

const MAPS_ACTIONS = {
  directions: { label: 'Directions', icon: Navigation },
  search: { label: 'Find in Maps', icon: Search },
};

/** The household's tasks and guides that link to `placeId`. */
function RelatedContent({ placeId }: { placeId: string }): ReactNode {
  const { household, tasks } = useChecklist();
  const guides = filterGuidesByStatus(useContent().guides, household.status).filter(({ placeIds }) =>
    placeIds.includes(placeId),
  );
  return (
    <>
      <TaskLinkSection
        title="Your tasks here"
        tasks={tasks.filter(({ template }) => template?.placeIds.includes(placeId))}
      />
      {guides.length > 0 && (
        <Section title="Guides">
          <RowGroup>
            {guides.map((guide) => (
              <GuideRow key={guide.id} guide={guide} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function PlaceDetailScreen({ placeId }: { placeId: string }): ReactNode {
  const { places } = useContent();
  const { dialNumber, fallbackDialog } = useDialer();
  const openLink = useOpenLink();
  const place = places.find(({ id }) => id === placeId);
  if (!place)
    return (
      <NotFoundScreen
        title="That place isn’t listed"
        message="It may have closed, or the link is out of date."
      />
    );

  const { phone } = place;
  const mapsTarget = getMapsTarget(place, places);
  const mapsButton = (
    <Button
      {...MAPS_ACTIONS[mapsTarget.kind]}
      onPress={() => openLink(buildMapsUrl(mapsTarget, Platform.OS))}
    />
  );
  const callButton = phone && (
    <Button label="Call" icon={Phone} variant="secondary" onPress={() => dialNumber(phone)} />
  );
  return (
    <Screen
      header={<DetailHeader actions={<FavoriteButton placeId={place.id} />} />}
      footer={callButton ? <ButtonPair secondary={callButton} primary={mapsButton} /> : mapsButton}
    >
      <BadgeRow>
        <Badge {...PLACE_CATEGORY_STYLES[place.category]} />
        <Badge label={place.onBase ? 'On base' : 'Off base'} />
        {place.vetted && <Badge tone="primary" icon={BadgeCheck} label="Vetted" />}
      </BadgeRow>
      <AppText role="heading" variant="title">
        {place.name}
      </AppText>
      <AppText>{place.description}</AppText>
      <PlaceFacts place={place} onDial={dialNumber} />
      {place.communitySourced && (
        <Banner
          icon={Users}
          title="Community-sourced."
          message="This listing may be out of date, so confirm before you go."
        />
      )}
      <PlaceHours place={place} />
      <DeferredContent>
        <RelatedContent placeId={place.id} />
        <SourceNote sourceIds={place.sourceIds} />
      </DeferredContent>
      {fallbackDialog}
    </Screen>
  );
}

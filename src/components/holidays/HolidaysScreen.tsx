import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SourceNote } from '../ui/SourceNote';
import { HolidayCalendar } from './HolidayCalendar';

type HolidaysSection = 'holidays' | 'hours';

const SECTION_OPTIONS = createOptions<HolidaysSection>({ holidays: 'Holidays', hours: 'Hours' });

function TypicalHours(): ReactNode {
  const { typicalHours } = useContent();
  return (
    <>
      <Banner icon={Info} title="These hours are typical." message="Confirm before you make a trip." />
      <RowGroup>
        {typicalHours.map(({ title, hours, note }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={
              <>
                <AppText variant="secondaryStrong" color="primary">
                  {hours}
                </AppText>
                {`\n${note}`}
              </>
            }
          />
        ))}
      </RowGroup>
      <SourceNote sourceIds={typicalHours.flatMap(({ sourceIds }) => sourceIds)} />
    </>
  );
}

export function HolidaysScreen(): ReactNode {
  const [section, setSection] = useState<HolidaysSection>('holidays');
  return (
    <Screen
      isScrollable={section === 'hours'}
      header={
        <>
          <DetailHeader title="Holidays and hours" />
          <View style={styles.sections}>
            <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
          </View>
        </>
      }
    >
      {section === 'holidays' ? <HolidayCalendar /> : <TypicalHours />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});

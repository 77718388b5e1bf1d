import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { LetterTemplate } from '../../utils/content/letterSchema';
import type { LetterFields } from '../../utils/letters/letter';
import { selectApplicableItems } from '../../utils/letters/templateText';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

const ENVELOPE_TIP = 'On A4 paper, the address fits a window envelope. On US Letter paper, use a plain one.';

export function SendingTips({
  template,
  values,
}: {
  template: LetterTemplate;
  values: LetterFields;
}): ReactNode {
  const tips = [...selectApplicableItems(template.tips, values).map(({ text }) => text), ENVELOPE_TIP];
  return (
    <Section title="Before you send">
      {selectApplicableItems(template.enclosures, values).some(({ needsRedaction }) => needsRedaction) && (
        <Banner
          icon={EyeOff}
          tone="accent"
          title="Black out ID numbers on enclosed orders."
          message="Cover Social Security and DoD ID numbers and birth dates on paper, then copy it. Never enclose a copy of a military ID."
        />
      )}
      <Card>
        {tips.map((tip) => (
          <ListItem key={tip}>
            <AppText>{tip}</AppText>
          </ListItem>
        ))}
      </Card>
    </Section>
  );
}

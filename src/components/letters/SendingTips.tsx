import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

type SendingTipsProps = { templateTips: { text: string }[]; needsRedaction: boolean };

const REDACTION_TIP =
  'On your orders, cover Social Security and DoD ID numbers and birth dates on paper, then copy the page. Never enclose a copy of a military ID.';
const ENVELOPE_TIP = 'On A4 paper, the address fits a window envelope. On US Letter paper, use a plain one.';

export function SendingTips({ templateTips, needsRedaction }: SendingTipsProps): ReactNode {
  const generalTips = needsRedaction ? [REDACTION_TIP, ENVELOPE_TIP] : [ENVELOPE_TIP];
  return (
    <Section title="Before you send">
      <Card>
        {[...templateTips.map(({ text }) => text), ...generalTips].map((tip) => (
          <ListItem key={tip}>
            <AppText>{tip}</AppText>
          </ListItem>
        ))}
      </Card>
    </Section>
  );
}

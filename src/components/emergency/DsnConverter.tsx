import { useState, type ReactNode } from 'react';
import type { DsnPrefix } from '../../utils/content/emergencySchema';
import { convertDsnNumber, type DsnError } from '../../utils/emergency/convertDsnNumber';
import { formatPhoneNumber } from '../../utils/emergency/formatPhoneNumber';
import { RowGroup } from '../ui/Card';
import { TextField } from '../ui/form/TextField';
import { Section } from '../ui/Section';
import { ContactRow } from './ContactRow';

const ERROR_MESSAGES: Record<DsnError, string | undefined> = {
  incomplete: undefined,
  invalidCharacters: 'Use digits only, such as 480-1110.',
  tooLong: 'A DSN number has 7 digits, or 10 with 314 in front.',
  otherRegion: 'Only European DSN numbers work here. They start with 314.',
  unknownPrefix: 'We don’t know those first three digits. Ask the base operator to connect you.',
};

export function DsnConverter({ dsnPrefixes }: { dsnPrefixes: readonly DsnPrefix[] }): ReactNode {
  const [text, setText] = useState('');
  const result = convertDsnNumber(text, dsnPrefixes);
  return (
    <Section title="Call a DSN number">
      <TextField
        label="DSN number"
        placeholder="480-1110"
        inputMode="tel"
        // The keyboard can cover the row below, so the hint repeats the result.
        hint={
          'phone' in result
            ? `That’s ${formatPhoneNumber(result.phone)}.`
            : 'Cell phones can’t dial the military’s Defense Switched Network (DSN). Enter a number to get one that works.'
        }
        errorMessage={'error' in result ? ERROR_MESSAGES[result.error] : undefined}
        value={text}
        onChange={setText}
      />
      {'phone' in result && (
        <RowGroup>
          <ContactRow
            contact={{ label: 'From a cell phone', phone: result.phone, whenToCall: result.area }}
          />
        </RowGroup>
      )}
    </Section>
  );
}

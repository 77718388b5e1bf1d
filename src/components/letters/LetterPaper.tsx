import { useState, type ReactNode } from 'react';
import { Text, View, type StyleProp, type TextStyle } from 'react-native';
import { radii, shadows, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { UNFILLED_PLACEHOLDER_PATTERN } from '../../utils/letters/fillLetter';
import type { Language, LetterDocument } from '../../utils/letters/letter';
import { formatEnclosureHeading, listSenderLines } from '../../utils/letters/renderLetterText';
import { AppText } from '../ui/AppText';
import { createOptions } from '../ui/options';
import { SegmentedControl } from '../ui/SegmentedControl';

type PaperTextProps = { text: string; language: Language; isStrong?: boolean; style?: StyleProp<TextStyle> };

const LANGUAGE_OPTIONS = createOptions<Language>({ german: 'German letter', english: 'What it says' });
const LANGUAGE_TAGS: Record<Language, string> = { german: 'de', english: 'en' };

function PaperText({ text, language, isStrong = false, style }: PaperTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant={isStrong ? 'secondaryStrong' : 'secondary'}
      color="onPaper"
      accessibilityLanguage={LANGUAGE_TAGS[language]}
      style={style}
    >
      {/* The labels of unfilled placeholders are at the odd indexes. */}
      {text.split(UNFILLED_PLACEHOLDER_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.placeholder}>
            [{part}]
          </Text>
        ),
      )}
    </AppText>
  );
}

/** The letter as a sheet of paper, with a switch between the German text and its translation. */
export function LetterPaper({ documents }: { documents: Record<Language, LetterDocument> }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [language, setLanguage] = useState<Language>('german');
  const document = documents[language];
  const { enclosures, receipt } = document;
  return (
    <>
      <SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      <View style={[styles.paper, isLargeText && styles.largeTextPaper]}>
        <PaperText
          language={language}
          text={listSenderLines(document).join('\n')}
          style={styles.rightAligned}
        />
        <PaperText language={language} text={document.recipientLines.join('\n')} />
        <PaperText language={language} text={document.date} style={styles.rightAligned} />
        <PaperText language={language} text={document.subject} isStrong />
        {document.paragraphs.map((paragraph, index) => (
          <PaperText key={index} language={language} text={paragraph} />
        ))}
        <View style={styles.signatures}>
          {document.signerNames.map((name, index) => (
            <View key={index} style={styles.signature}>
              <PaperText language={language} text={name} />
            </View>
          ))}
        </View>
        {enclosures.length > 0 && (
          <View>
            <PaperText
              language={language}
              text={formatEnclosureHeading(enclosures.length, language)}
              isStrong
            />
            <PaperText language={language} text={enclosures.join('\n')} />
          </View>
        )}
        {receipt !== null && (
          <View style={isLargeText ? styles.largeTextReceipt : styles.receipt}>
            <PaperText language={language} text={receipt} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.bar,
    backgroundColor: colors.paper,
    boxShadow: shadows.raised,
  },
  // Reduced padding keeps long German words on one line.
  largeTextPaper: { paddingHorizontal: spacing.sm },
  rightAligned: { textAlign: 'right' },
  placeholder: { backgroundColor: colors.paperHighlight },
  signatures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  signature: {
    minWidth: '45%',
    maxWidth: '100%',
    marginTop: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.control,
  },
  receipt: { padding: spacing.sm, borderWidth: 1, borderColor: colors.control },
  largeTextReceipt: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.control },
}));

import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/form/Checkbox';
import { Chip } from '../../components/form/Chip';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { HighlightCard } from '../../components/HighlightCard';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { putRecord, updateRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { MAX_HEADING_FONT_SCALES } from '../../theme/fontScale';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, typography } from '../../theme/tokens';
import { useCommitChanges } from '../data/useCommitChanges';
import type { DailyFocusState } from './useDailyFocus';

const { maxLength } = FIELD_LIMITS.dailyFocus.text;

export function DailyFocusCard({ focus, unfinishedText }: DailyFocusState): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { colors } = useTheme();
  const commitChanges = useCommitChanges();
  // Every keystroke is stored. The draft shows it without waiting for the database.
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && draftText?.trim() === focus.text) setDraftText(null);
  const text = draftText ?? focus.text;
  const { length } = text.trim();

  function saveText(nextText: string): void {
    void commitChanges([
      putRecord('dailyFocus', { ...focus, text: nextText, done: focus.done && nextText !== '' }),
    ]);
  }

  function changeText(typedText: string): void {
    const singleLineText = typedText.replace(/\s*\n\s*/g, ' ');
    setDraftText(singleLineText);
    if (singleLineText.trim().length <= maxLength) saveText(singleLineText.trim());
  }

  return (
    <HighlightCard overline={t('focus.question')} style={styles.card}>
      <Row gap="md">
        {length > 0 && (
          <Checkbox
            label={t('focus.done')}
            isChecked={focus.done}
            onChange={(done) => commitChanges([updateRecord('dailyFocus', focus.id, { done })])}
          />
        )}
        <Column isFlexible>
          {/* An invisible copy of the text gives the input its height. */}
          <AppText
            aria-hidden
            variant="title"
            style={styles.sizer}
          >{`${text || t('focus.placeholder')} `}</AppText>
          <TextInput
            aria-label={t('focus.question')}
            value={text}
            placeholder={t('focus.placeholder')}
            placeholderTextColor={colors.textSecondary}
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES.title}
            onChangeText={changeText}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
            style={[
              styles.input,
              { color: focus.done ? colors.textSecondary : colors.text },
              focus.done && styles.done,
            ]}
          />
        </Column>
      </Row>
      {length > maxLength && (
        <ValidationMessage message={t('common:validation.tooLong', { maxLength, length })} />
      )}
      {length === 0 && unfinishedText !== '' && (
        <Row gap="md" style={styles.suggestion}>
          <Chip
            icon={CornerDownRight}
            tint="neutral"
            label={t('focus.keepYesterday')}
            spokenLabel={joinSpoken(t('focus.keepYesterday'), unfinishedText)}
            onPress={() => changeText(unfinishedText)}
          />
        </Row>
      )}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  sizer: { opacity: 0, paddingVertical: spacing.sm + 1 },
  input: {
    ...typography.title,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.sm + 1,
    paddingBottom: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  done: { textDecorationLine: 'line-through' },
  suggestion: { marginBottom: spacing.sm },
});

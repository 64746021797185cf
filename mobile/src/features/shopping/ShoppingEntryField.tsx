import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, type TextInput } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { parseItemLines } from '../../domain/shopping/shoppingItems';
import { useServices } from '../../services/ServicesContext';
import { MAX_PINNED_FONT_SCALE } from '../../theme/fontScale';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useCommitChanges } from '../data/useCommitChanges';
import type { ShoppingDraft } from './useShoppingDraft';
import { useItemAdditions } from './useShoppingItems';
import { validateItemLines } from './validateItemLines';

type ShoppingEntryFieldProps = ShoppingDraft & {
  houseId: string | null;
  inputRef: RefObject<TextInput | null>;
};

export function ShoppingEntryField({
  houseId,
  inputRef,
  draft,
  setDraft,
}: ShoppingEntryFieldProps): ReactElement {
  const { t } = useTranslation('shopping');
  const { haptics } = useServices();
  const commitChanges = useCommitChanges();
  const buildAdditions = useItemAdditions(houseId);
  const [message, setMessage] = useState<string>();

  async function addItems(text: string): Promise<void> {
    const texts = parseItemLines(text);
    const validationMessage = validateItemLines(texts);
    setMessage(validationMessage);
    // The field clears before the write, so that the next item's first letters are not lost.
    setDraft(validationMessage ? text : '');
    if (validationMessage || texts.length === 0) return;

    const changes = await buildAdditions(texts);
    if (changes.length === 0) {
      setMessage(t('alreadyListed'));
    } else if (await commitChanges(changes)) {
      haptics.playEffect('selection');
      AccessibilityInfo.announceForAccessibility(t('added', { count: changes.length }));
    } else {
      setDraft(text);
    }
  }

  function changeDraft(text: string): void {
    // A draft that already has several lines was refused, and is being corrected.
    if (text.includes('\n') && !draft.includes('\n')) {
      void addItems(text);
    } else {
      setDraft(text);
      setMessage(undefined);
    }
  }

  function submitDraft(): void {
    inputRef.current?.focus();
    void addItems(draft);
  }

  return (
    <Column gap="sm" style={styles.container}>
      <Row gap="md">
        <Column isFlexible>
          {/* A single-line field would replace the line breaks of a pasted list with spaces. */}
          <TextField
            ref={inputRef}
            label={t('entry.label')}
            isLabelHidden
            placeholder={t('entry.placeholder')}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            multiline
            numberOfLines={draft.includes('\n') ? 4 : 1}
            submitBehavior="submit"
            returnKeyType="next"
            value={draft}
            onChangeText={changeDraft}
            onSubmitEditing={({ nativeEvent }) => addItems(nativeEvent.text)}
            style={styles.input}
          />
        </Column>
        <IconButton variant="primary" icon={Plus} label={t('entry.add')} onPress={submitDraft} />
      </Row>
      <ValidationMessage message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  input: { minHeight: MIN_TOUCH_SIZE },
});

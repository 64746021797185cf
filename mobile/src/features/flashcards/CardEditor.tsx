import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { Hint } from '../../components/form/Hint';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createCard, normalizeCardText, type CardText } from '../../domain/flashcards/createCard';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Card } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useEditor } from '../data/useEditor';

const EMPTY_TEXT: CardText = { front: '', back: '' };
const limits = FIELD_LIMITS.card;

export function CardEditor({ deckId, card }: { deckId: string; card: Card | null }): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const { generateId } = useServices();
  const today = useToday();
  const [addedCount, setAddedCount] = useState(0);
  const addedMessage = addedCount > 0 ? t('cardEditor.added', { count: addedCount }) : null;
  useAnnouncement(addedMessage);

  function buildCard(text: CardText): Card {
    return card
      ? { ...card, ...normalizeCardText(text) }
      : createCard({ id: generateId(), deckId, ...text }, today);
  }

  const editor = useEditor<CardText>({
    defaultValues: card ?? EMPTY_TEXT,
    buildChanges: (text) => [saveRecord('card', buildCard(text), card)],
  });
  const { control, setFocus } = editor.form;

  function startNextCard(): CardText {
    setAddedCount((count) => count + 1);
    setFocus('front');
    return EMPTY_TEXT;
  }

  function deleteCard({ id }: Card): Promise<void> {
    return editor.commitAndClose([deleteRecord('card', id)], t('cardEditor.deleted'));
  }

  return (
    <EditorLayout
      title={t(card ? 'cardEditor.editTitle' : 'cardEditor.newTitle')}
      editor={editor}
      onDelete={card ? () => deleteCard(card) : undefined}
      secondaryAction={
        !card && (
          <Button
            variant="text"
            label={t('common:actions.saveAndAddAnother')}
            onPress={() => editor.saveAndReset(startNextCard)}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="front"
        label={t('cardEditor.front')}
        placeholder={t('cardEditor.frontPlaceholder')}
        maxLength={limits.front.maxLength}
        requiredMessage={t('cardEditor.frontRequired')}
        multiline
        autoFocus={!card}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('back')}
      />
      <FormTextField
        control={control}
        name="back"
        label={t('cardEditor.back')}
        placeholder={t('cardEditor.backPlaceholder')}
        maxLength={limits.back.maxLength}
        requiredMessage={t('cardEditor.backRequired')}
        multiline
      />
      {addedMessage && <Hint icon={Check} text={addedMessage} />}
    </EditorLayout>
  );
}

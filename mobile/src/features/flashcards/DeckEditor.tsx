import { StackActions, useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { StepperRow } from '../../components/form/StepperRow';
import { IconTile } from '../../components/IconTile';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { Section } from '../../components/Section';
import { readDeletions } from '../../database/readDeletions';
import { cards } from '../../database/tables/study.tables';
import { DEFAULT_NEW_CARDS_PER_DAY } from '../../domain/flashcards/reviewLoad';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Deck, EntityFields } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import { useEditor } from '../data/useEditor';
import { useSession } from '../session/sessionContext';
import { SubjectPicker } from '../subjects/SubjectPicker';

const NEW_CARD_LIMIT_STEP = 5;
const limits = FIELD_LIMITS.deck;

export function DeckEditor({ deck }: { deck: Deck | null }): ReactElement {
  const { t } = useTranslation('flashcards');
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { database } = useSession();
  const { requestConfirmation } = usePrompts();
  const [deckId] = useState(() => deck?.id ?? generateId());
  const editor = useEditor<EntityFields<'deck'>>({
    defaultValues: deck ?? { name: '', subjectId: null, newCardsPerDay: null },
    buildChanges: (fields) => [
      saveRecord('deck', { ...fields, id: deckId, name: fields.name.trim() }, deck),
    ],
    onSaved: deck ? undefined : () => navigation.dispatch(StackActions.replace('Deck', { deckId })),
  });
  const { values, setValues } = editor;

  async function deleteDeck({ name }: Deck): Promise<void> {
    const cardDeletions = await readDeletions(database.orm, 'card', eq(cards.deckId, deckId));
    const isConfirmed =
      cardDeletions.length === 0 ||
      (await requestConfirmation({
        title: t('deckEditor.deleteTitle', { name }),
        message: t('deckEditor.deleteMessage', {
          cards: t('count.cards', { count: cardDeletions.length }),
        }),
        confirmLabel: t('deckEditor.deleteConfirm'),
      }));
    if (!isConfirmed) return;
    await editor.commitAndClose(
      [deleteRecord('deck', deckId), ...cardDeletions],
      t('deckEditor.deleted'),
    );
  }

  return (
    <EditorLayout
      title={t(deck ? 'deckEditor.editTitle' : 'deckEditor.newTitle')}
      editor={editor}
      onDelete={deck ? () => deleteDeck(deck) : undefined}
    >
      <FormTextField
        control={editor.form.control}
        name="name"
        label={t('deckEditor.name')}
        maxLength={limits.name.maxLength}
        requiredMessage={t('deckEditor.nameRequired')}
        autoFocus={!deck}
      />
      <SubjectPicker value={values.subjectId} onChange={(subjectId) => setValues({ subjectId })} />
      <Section title={t('deckEditor.pace')}>
        <ListCard>
          <StepperRow
            title={t('deckEditor.newCards')}
            leading={<IconTile icon={Layers} />}
            value={values.newCardsPerDay ?? DEFAULT_NEW_CARDS_PER_DAY}
            minimum={limits.newCardsPerDay.minimum}
            maximum={limits.newCardsPerDay.maximum}
            step={NEW_CARD_LIMIT_STEP}
            formatValue={(limit) =>
              limit === 0 ? t('deckEditor.paused') : t('deckEditor.perDay', { limit })
            }
            onChange={(newCardsPerDay) => setValues({ newCardsPerDay })}
          />
        </ListCard>
      </Section>
    </EditorLayout>
  );
}

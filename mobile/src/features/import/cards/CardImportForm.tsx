import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { TextField } from '../../../components/form/TextField';
import { StackScreen } from '../../../components/layout/StackScreen';
import { truncateText } from '../../../domain/import/truncateText';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { useServices } from '../../../services/ServicesContext';
import { ChooseFileButton } from '../ChooseFileButton';
import { FilePrompt } from '../FilePrompt';
import { ImportProgress } from '../ImportProgress';
import { useImportErrorMessage } from '../useImportErrorMessage';
import { usePickedDocument } from '../usePickedDocument';
import { CardFormatFields } from './CardFormatFields';
import { CardSummary } from './CardSummary';
import { useCardImport } from './useCardImport';
import { useCardPreview } from './useCardPreview';

const SOURCE_TYPES = ['file', 'text'] as const;
const FILE_EXTENSION_PATTERN = /\.\w+$/;

/** Without `existingDeckId`, the cards go into a new deck. */
export function CardImportForm({ existingDeckId }: { existingDeckId?: string }): ReactElement {
  const { t } = useTranslation('cardImport');
  const { generateId } = useServices();
  const [deckId] = useState(() => existingDeckId ?? generateId());
  const [sourceType, setSourceType] = useState<(typeof SOURCE_TYPES)[number]>('file');
  const [document, pickDocument] = usePickedDocument();
  const [pastedText, setPastedText] = useState('');
  const [editedName, setEditedName] = useState<string | null>(null);
  const isFile = sourceType === 'file';
  const { preview, error, isLoading, progress, setFormat } = useCardPreview(
    isFile ? document : pastedText || null,
    deckId,
  );
  const errorMessage = useImportErrorMessage(error);
  const { saveCards, isSaving } = useCardImport({
    deckId,
    isNewDeck: !existingDeckId,
    isDirty: pastedText !== '' || editedName !== null,
  });

  const fileName = isFile ? document?.name : undefined;
  const suggestedName = truncateText(
    preview?.table.title || fileName?.replace(FILE_EXTENSION_PATTERN, '') || t('defaultDeckName'),
    FIELD_LIMITS.deck.name,
  );
  const showsProgress = isLoading && (progress > 0 || (isFile && !preview));
  const cards = preview?.cards ?? [];
  const hasCards = cards.length > 0;

  const footer = (
    <>
      {(hasCards || !isFile) && (
        <Button
          label={hasCards ? t('submit', { count: cards.length }) : t('title')}
          isDisabled={!hasCards}
          isLoading={isSaving || showsProgress || (isFile && isLoading)}
          onPress={() => saveCards(cards, editedName?.trim() || suggestedName)}
        />
      )}
      {isFile && (
        <ChooseFileButton
          hasFile={document !== null}
          isSecondary={hasCards}
          onPress={pickDocument}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t('title')} footer={footer}>
      <SegmentedControl
        label={t('source.label')}
        options={SOURCE_TYPES.map((value) => ({ value, label: t(`source.${value}`) }))}
        value={sourceType}
        onChange={setSourceType}
      />
      {!isFile && (
        <TextField
          label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          value={pastedText}
          onChangeText={setPastedText}
          errorMessage={errorMessage}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.pastedText}
        />
      )}
      {isFile && !preview && !isLoading && (
        <FilePrompt
          icon={Layers}
          title={t('intro.title')}
          message={t('intro.message')}
          error={error}
        />
      )}
      {showsProgress && <ImportProgress progress={progress} />}
      {preview && (
        <>
          {!showsProgress && <CardSummary preview={preview} fileName={fileName} />}
          {hasCards && !existingDeckId && (
            <TextField
              label={t('deckName')}
              placeholder={suggestedName}
              value={editedName ?? suggestedName}
              onChangeText={setEditedName}
              maxLength={FIELD_LIMITS.deck.name.maxLength}
            />
          )}
          <CardFormatFields preview={preview} onChange={setFormat} />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pastedText: { height: 132 },
});

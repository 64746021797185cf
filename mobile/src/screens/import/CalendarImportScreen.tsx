import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { CalendarImportForm } from '../../features/import/calendar/CalendarImportForm';
import { useCalendarPreview } from '../../features/import/calendar/useCalendarPreview';
import { ChooseFileButton } from '../../features/import/ChooseFileButton';
import { FilePrompt } from '../../features/import/FilePrompt';
import { ImportProgress } from '../../features/import/ImportProgress';
import { usePickedDocument } from '../../features/import/usePickedDocument';

export function CalendarImportScreen(): ReactElement {
  const { t } = useTranslation('calendarImport');
  const [document, pickDocument] = usePickedDocument();
  const { preview, error, isLoading, progress } = useCalendarPreview(document);

  if (preview && !isLoading) {
    return (
      <CalendarImportForm key={preview.document.id} preview={preview} onChooseFile={pickDocument} />
    );
  }
  return (
    <StackScreen
      title={t('title')}
      footer={
        <ChooseFileButton
          hasFile={document !== null}
          isSecondary={isLoading}
          onPress={pickDocument}
        />
      }
    >
      <FilePrompt
        icon={CalendarArrowDown}
        title={t('intro.title')}
        message={t('intro.message')}
        error={error}
      />
      {isLoading && <ImportProgress progress={progress} />}
    </StackScreen>
  );
}

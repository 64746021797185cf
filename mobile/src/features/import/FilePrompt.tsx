import type { LucideIcon } from 'lucide-react-native';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useImportErrorMessage } from './useImportErrorMessage';

type FilePromptProps = { icon: LucideIcon; title: string; message: string; error: Error | null };

/** Says which file to choose, or why the chosen one was rejected. */
export function FilePrompt({ error, ...introduction }: FilePromptProps): ReactElement {
  const { t } = useTranslation('calendarImport');
  const errorMessage = useImportErrorMessage(error);
  useAnnouncement(errorMessage);
  return errorMessage ? (
    <EmptyState icon={FileSearch} title={t('file.rejected')} message={errorMessage} />
  ) : (
    <EmptyState {...introduction} />
  );
}

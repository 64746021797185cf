import { useTranslation } from 'react-i18next';
import { IMPORT_LIMITS, ImportError } from '../../domain/import/importError';

/** Any other error than an `ImportError` means that the platform could not read the file. */
export function useImportErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation('calendarImport');
  if (!error) return null;
  return error instanceof ImportError
    ? t(`errors.${error.code}`, { ...IMPORT_LIMITS, lineNumber: error.lineNumber })
    : t('errors.unreadable');
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { PickedDocument } from '../../services/files';
import { useServices } from '../../services/ServicesContext';

/** `id` differs for each pick, also of the same file. */
export type ImportDocument = PickedDocument & { id: string };

/** Cancelling the picker keeps the current document. */
export function usePickedDocument(): [document: ImportDocument | null, pickDocument: () => void] {
  const { t } = useTranslation('calendarImport');
  const { files, generateId } = useServices();
  const showSnackbar = useSnackbar();
  const [document, setDocument] = useState<ImportDocument | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => files.pickDocument(),
    onSuccess: (pickedDocument) => {
      if (pickedDocument) setDocument({ ...pickedDocument, id: generateId() });
    },
    onError: () => showSnackbar({ message: t('errors.unreadable') }),
  });

  function pickDocument(): void {
    if (!isPending) mutate();
  }

  return [document, pickDocument];
}

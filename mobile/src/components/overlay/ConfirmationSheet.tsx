import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

type ConfirmationSheetProps = ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label={confirmLabel} onPress={() => onAnswer(true)} />
          <Button
            variant="text"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Sheet>
  );
}

import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

type ChooseFileButtonProps = { hasFile: boolean; isSecondary?: boolean; onPress: () => void };

export function ChooseFileButton({
  hasFile,
  isSecondary,
  onPress,
}: ChooseFileButtonProps): ReactElement {
  const { t } = useTranslation('calendarImport');
  return (
    <Button
      variant={isSecondary ? 'text' : 'primary'}
      icon={isSecondary ? undefined : FolderOpen}
      label={t(hasFile ? 'file.chooseAnother' : 'file.choose')}
      onPress={onPress}
    />
  );
}

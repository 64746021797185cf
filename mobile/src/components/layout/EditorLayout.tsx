import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ValidationMessage } from '../form/ValidationMessage';
import { IconButton } from '../IconButton';
import { SheetFrame } from '../overlay/SheetFrame';
import { StackScreen } from './StackScreen';

type EditorLayoutProps = {
  title: string;
  editor: { save: () => void; hasSaveError: boolean };
  /** A `sheet` editor's route must be registered with `sheetOptions`. */
  presentation?: 'sheet' | 'screen';
  saveLabel?: string;
  /** Shown above Save, for fields that can be scrolled out of view. */
  validationMessage?: string;
  secondaryAction?: ReactNode;
  onDelete?: () => void;
  children: ReactNode;
};

export function EditorLayout({
  title,
  editor,
  presentation = 'sheet',
  saveLabel,
  validationMessage,
  secondaryAction,
  onDelete,
  children,
}: EditorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const layoutProps = {
    title,
    children,
    actions: onDelete && <IconButton icon={Trash} label={t('actions.delete')} onPress={onDelete} />,
    footer: (
      <>
        <ValidationMessage
          message={editor.hasSaveError ? t('error.notSaved') : validationMessage}
        />
        <Button label={saveLabel ?? t('actions.save')} onPress={editor.save} />
        {secondaryAction}
      </>
    ),
  };

  return presentation === 'sheet' ? (
    <SheetFrame {...layoutProps} onClose={navigation.goBack} />
  ) : (
    <StackScreen {...layoutProps} dismissAction="close" />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { SheetFrame } from '../../components/overlay/SheetFrame';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { translateRequestError } from '../session/translateRequestError';
import type { RequestState } from './useRequestEditor';

type RequestEditorSheetProps = {
  title: string;
  saveLabel: string;
  editor: RequestState & { save: () => void };
  children: ReactNode;
};

export function RequestEditorSheet({
  title,
  saveLabel,
  editor,
  children,
}: RequestEditorSheetProps): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const errorMessage = translateRequestError(editor.requestError, {
    invalid_code: t('errors.invalidCode'),
    house_full: t('errors.full', { maximum: FIELD_LIMITS.house.members.maxItems }),
    already_in_house: t('errors.alreadyInHouse'),
  });

  return (
    <SheetFrame
      title={title}
      onClose={navigation.goBack}
      footer={
        <>
          <ValidationMessage message={errorMessage} />
          <Button label={saveLabel} isLoading={editor.isSending} onPress={editor.save} />
        </>
      }
    >
      {children}
    </SheetFrame>
  );
}

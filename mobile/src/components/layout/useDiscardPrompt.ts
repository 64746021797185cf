import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../overlay/PromptProvider';

/** Asks before the screen is left while `isDirty`. Returns the function that lifts the prompt. */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = usePrompts();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const isConfirmed =
      isRemovalAllowed.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return () => {
    isRemovalAllowed.current = true;
  };
}

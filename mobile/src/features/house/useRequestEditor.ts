import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useEditor, type Editor } from '../data/useEditor';

export type RequestState = { isSending: boolean; requestError: Error | null };

/** An editor that saves through `sendValues` instead of the outbox, and stays open if it rejects. */
export function useRequestEditor<Values extends FieldValues>(
  defaultValues: Values,
  sendValues: (values: Values) => Promise<void>,
): Editor<Values> & RequestState {
  const navigation = useNavigation();
  const request = useMutation({ mutationFn: sendValues });
  const editor = useEditor({
    defaultValues,
    buildChanges: async (values) => {
      try {
        await request.mutateAsync(values);
        return [];
      } catch {
        return null;
      }
    },
    onSaved: () => {
      // The sheet may have been dismissed during the request.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return { ...editor, isSending: request.isPending, requestError: request.error };
}

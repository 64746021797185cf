import { useMutation } from '@tanstack/react-query';
import type { ConfirmationRequest } from '../../../components/overlay/ConfirmationSheet';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import { useSnackbar } from '../../../components/overlay/SnackbarProvider';
import { translateRequestError } from '../../session/translateRequestError';

type ConfirmedRequest = { confirmAndSend: () => Promise<void>; isSending: boolean };

/** Runs `sendRequest` after a confirmation, and shows its error in a snackbar. */
export function useConfirmedRequest(
  confirmation: ConfirmationRequest,
  sendRequest: () => Promise<void>,
): ConfirmedRequest {
  const { requestConfirmation } = usePrompts();
  const showSnackbar = useSnackbar();
  const request = useMutation({
    mutationFn: sendRequest,
    onError: (error) => showSnackbar({ message: translateRequestError(error) ?? '' }),
  });
  return {
    confirmAndSend: async () => {
      if (!request.isPending && (await requestConfirmation(confirmation))) request.mutate();
    },
    isSending: request.isPending,
  };
}

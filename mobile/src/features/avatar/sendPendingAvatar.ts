import { getApiErrorCode, sendRequest, type ApiClient } from '../../api/client';
import type { Images } from '../../services/images';
import type { AppStore } from '../../store/createStore';
import { accountReceived } from '../auth/authSlice';
import { preferenceChanged } from '../preferences/preferencesSlice';
import { localAvatarPreference, selectLocalAvatar, type LocalAvatar } from './localAvatar';

type Dependencies = { apiClient: ApiClient; images: Images; store: AppStore };

/** Resolves with the image's URL, or with `null` if no retry can succeed. */
async function uploadImage(
  { apiClient, images }: Dependencies,
  fileName: string,
): Promise<string | null> {
  const file = await images.getUploadPart(fileName);
  if (!file) return null;
  const formData = new FormData();
  formData.append('file', file);
  try {
    const { url } = await sendRequest((signal) =>
      apiClient.POST('/media', {
        body: { file: fileName },
        bodySerializer: () => formData,
        signal,
      }),
    );
    return url;
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code === 'invalid_image' || code === 'payload_too_large') return null;
    throw error;
  }
}

/** Sends the pending upload or removal. It stays pending if this throws. Calls must not overlap. */
export async function sendPendingAvatar(
  dependencies: Dependencies,
): Promise<{ isDiscarded: boolean }> {
  const { apiClient, store } = dependencies;
  const localAvatar = selectLocalAvatar(store.getState());
  if (!localAvatar.isPending) return { isDiscarded: false };

  const { fileName } = localAvatar;
  let uploadedUrl: string | null = null;
  if (fileName) uploadedUrl = await uploadImage(dependencies, fileName);
  else await sendRequest((signal) => apiClient.DELETE('/account/avatar', { signal }));

  const state = store.getState();
  const { account } = state.auth;
  // A sign-out or another choice during the request supersedes its result.
  if (!account || selectLocalAvatar(state) !== localAvatar) return { isDiscarded: false };

  const { key, defaultValue } = localAvatarPreference;
  const isDiscarded = fileName !== null && uploadedUrl === null;
  const value: LocalAvatar = isDiscarded
    ? defaultValue
    : { fileName, isPending: false, uploadedUrl };
  if (!isDiscarded) store.dispatch(accountReceived({ ...account, avatarUrl: uploadedUrl }));
  store.dispatch(preferenceChanged({ key, value }));
  return { isDiscarded };
}

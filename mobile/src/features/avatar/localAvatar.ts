import type { Images } from '../../services/images';
import type { AppStore } from '../../store/createStore';
import type { RootState } from '../../store/rootReducer';
import type { Preference } from '../preferences/usePreference';

/** The avatar last chosen on this device. */
export type LocalAvatar = {
  /** An image of the `images` service, or `null` for no avatar. */
  fileName: string | null;
  /** The server has not received the choice yet. */
  isPending: boolean;
  uploadedUrl: string | null;
};

export const localAvatarPreference: Preference<LocalAvatar> = {
  key: 'localAvatar',
  defaultValue: { fileName: null, isPending: false, uploadedUrl: null },
};

export function selectLocalAvatar({ preferences }: RootState): LocalAvatar {
  const { key, defaultValue } = localAvatarPreference;
  return (preferences[key] as LocalAvatar | undefined) ?? defaultValue;
}

export async function deleteImageIfUnused(
  images: Images,
  store: AppStore,
  fileName: string,
): Promise<void> {
  if (selectLocalAvatar(store.getState()).fileName !== fileName) await images.deleteImage(fileName);
}

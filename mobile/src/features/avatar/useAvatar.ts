import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useAccount } from '../account/useAccount';
import { usePreference } from '../preferences/usePreference';
import { localAvatarPreference, selectLocalAvatar } from './localAvatar';

export function resolveAvatarUrl(apiUrl: string, avatarUrl: string | null): string | null {
  return avatarUrl && apiUrl + avatarUrl;
}

/** The account's avatar. The local file is used until another device replaces it. */
export function useAvatarUri(): string | null {
  const { images, network } = useServices();
  const { avatarUrl } = useAccount();
  const { fileName, isPending, uploadedUrl } = useAppSelector(selectLocalAvatar);
  if (isPending || uploadedUrl === avatarUrl) return fileName && images.getUri(fileName);
  return resolveAvatarUrl(network.apiUrl, avatarUrl);
}

/** The change applies at once, and `AvatarUploader` sends it. `null` removes the avatar. */
export function useUpdateAvatar(): (fileName: string | null) => void {
  const [, setLocalAvatar] = usePreference(localAvatarPreference);
  return (fileName) => setLocalAvatar({ fileName, isPending: true, uploadedUrl: null });
}

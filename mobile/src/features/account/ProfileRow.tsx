import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useAvatarUri } from '../avatar/useAvatar';
import { useAccount } from './useAccount';

export function ProfileRow({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { displayName, email } = useAccount();
  const avatarUri = useAvatarUri();
  return (
    <ListRow
      title={displayName || t('profile.addName')}
      subtitle={subtitle ?? email}
      leading={<Avatar name={displayName} imageUri={avatarUri} />}
      onPress={() => navigation.navigate('ProfileEditor')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccount } from '../account/useAccount';
import { useEntitlement } from '../plus/useEntitlement';
import { useHouse } from './HouseProvider';
import { useInvitation } from './useInvitation';

/** Asks for a missing name, then for housemates. It gives way to the banner of an expired Plus. */
export function SetupNotice(): ReactElement | null {
  const { t } = useTranslation(['house', 'settings']);
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const { plus } = useEntitlement();
  const { memberIds } = useHouse();
  const { shareInvitation } = useInvitation();
  if (!plus) return null;

  if (!displayName) {
    return (
      <Notice
        icon={User}
        message={t('member.nameMissing')}
        action={{
          label: t('settings:profile.addName'),
          onPress: () => navigation.navigate('ProfileEditor'),
        }}
      />
    );
  }
  if (memberIds.length > 1) return null;
  return (
    <Notice
      icon={UserPlus}
      message={t('code.onlyMember')}
      action={{ label: t('code.share'), onPress: shareInvitation }}
    />
  );
}

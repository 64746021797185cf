import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccount } from '../account/useAccount';

/** Renders nothing once the account has a name. */
export function DisplayNameNotice(): ReactElement | null {
  const { t } = useTranslation(['house', 'settings']);
  const navigation = useNavigation();
  if (useAccount().displayName) return null;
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

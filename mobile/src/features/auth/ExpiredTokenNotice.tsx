import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccount } from '../account/useAccount';
import { translateRequestError } from '../session/translateRequestError';
import { useIsTokenExpired } from '../session/useSync';
import { useRequestLoginCode } from './useAuth';

export function ExpiredTokenNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { email } = useAccount();
  const { mutate: requestLoginCode, isPending, error } = useRequestLoginCode();

  if (!useIsTokenExpired()) return null;
  return (
    <Notice
      icon={KeyRound}
      message={translateRequestError(error) ?? t('expired.message')}
      action={{
        label: t('expired.action'),
        isLoading: isPending,
        onPress: () =>
          requestLoginCode(email, { onSuccess: () => navigation.navigate('LoginCode', { email }) }),
      }}
    />
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { StackScreen } from '../../components/layout/StackScreen';
import { LOGIN_CODE_LENGTH } from '../../domain/auth/credentials';
import { AuthHeading } from '../../features/auth/AuthHeading';
import { LoginCodeField } from '../../features/auth/LoginCodeField';
import { useRequestLoginCode, useVerifyLoginCode } from '../../features/auth/useAuth';
import { translateRequestError } from '../../features/session/translateRequestError';

export function LoginCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  // A full field would ignore the next typed, pasted or autofilled code.
  const verification = useVerifyLoginCode(email, { onInvalidCode: () => setCode('') });
  const resend = useRequestLoginCode();

  function submitCode(completeCode: string): void {
    resend.reset();
    // A first sign-in replaces the navigator. Signing in again returns to the planner.
    verification.mutate(completeCode, { onSuccess: () => navigation.goBack() });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === LOGIN_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resend.mutate(email);
  }

  const errorMessage = translateRequestError(verification.error ?? resend.error, {
    invalid_code: t('code.invalid'),
  });

  return (
    <StackScreen
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={code.length < LOGIN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AuthHeading title={t('code.title')} message={t('code.message', { email })} />
      <LoginCodeField code={code} onChange={changeCode} />
      <ValidationMessage message={resend.isSuccess ? t('code.resent') : errorMessage} />
      <Button
        variant="text"
        label={t('code.resend')}
        isLoading={resend.isPending}
        onPress={resendCode}
      />
    </StackScreen>
  );
}

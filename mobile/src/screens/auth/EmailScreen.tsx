import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { StackScreen } from '../../components/layout/StackScreen';
import { isPlausibleEmail, normalizeEmail } from '../../domain/auth/credentials';
import { AuthHeading } from '../../features/auth/AuthHeading';
import { useRequestLoginCode } from '../../features/auth/useAuth';
import { translateRequestError } from '../../features/session/translateRequestError';

export function EmailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { mutate: requestLoginCode, isPending, error } = useRequestLoginCode();

  const submitEmail = handleSubmit((values) => {
    if (isPending) return;
    const email = normalizeEmail(values.email);
    requestLoginCode(email, { onSuccess: () => navigation.navigate('LoginCode', { email }) });
  });

  return (
    <StackScreen
      footer={<Button label={t('email.submit')} isLoading={isPending} onPress={submitEmail} />}
    >
      <AuthHeading title={t('email.title')} message={t('email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        validate={(text) => (isPlausibleEmail(text) ? undefined : t('email.invalid'))}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ValidationMessage
        message={translateRequestError(error, { validation_error: t('email.invalid') })}
      />
    </StackScreen>
  );
}

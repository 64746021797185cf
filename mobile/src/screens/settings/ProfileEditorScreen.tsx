import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { useAccount, useUpdateAccount } from '../../features/account/useAccount';
import { useEditor } from '../../features/data/useEditor';

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const editor = useEditor({
    defaultValues: { displayName: account.displayName },
    buildChanges: () => [],
    onSaved: ({ displayName }) => {
      updateAccount({ displayName: displayName.trim() });
      navigation.goBack();
    },
  });

  return (
    <EditorLayout title={t('profile.title')} editor={editor}>
      <FormTextField
        control={editor.form.control}
        name="displayName"
        label={t('profile.name')}
        maxLength={FIELD_LIMITS.account.displayName.maxLength}
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={editor.save}
      />
    </EditorLayout>
  );
}

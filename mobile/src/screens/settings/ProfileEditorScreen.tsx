import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { useAccount, useUpdateAccount } from '../../features/account/useAccount';
import { AvatarField, type AvatarDraft } from '../../features/avatar/AvatarField';
import { useUpdateAvatar } from '../../features/avatar/useAvatar';
import { useEditor } from '../../features/data/useEditor';

type ProfileValues = { displayName: string; avatarDraft: AvatarDraft | null };

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const updateAvatar = useUpdateAvatar();
  const editor = useEditor<ProfileValues>({
    defaultValues: { displayName: account.displayName, avatarDraft: null },
    buildChanges: () => [],
    onSaved: ({ displayName, avatarDraft }) => {
      if (displayName !== account.displayName) updateAccount({ displayName: displayName.trim() });
      if (avatarDraft) updateAvatar(avatarDraft.fileName);
      navigation.goBack();
    },
  });

  return (
    <EditorLayout title={t('profile.title')} editor={editor}>
      <AvatarField
        name={editor.values.displayName}
        draft={editor.values.avatarDraft}
        onChange={(avatarDraft) => editor.setValues({ avatarDraft })}
      />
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

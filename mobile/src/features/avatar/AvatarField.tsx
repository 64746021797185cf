import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { Column, Row } from '../../components/Stack';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { deleteImageIfUnused, selectLocalAvatar } from './localAvatar';
import { useAvatarUri } from './useAvatar';

/** An unsaved choice. `fileName: null` removes the avatar. */
export type AvatarDraft = { fileName: string | null };

type AvatarFieldProps = {
  name: string;
  draft: AvatarDraft | null;
  onChange: (draft: AvatarDraft) => void;
};

/** Deletes the file of a draft that is replaced or closed without being saved. */
function useDraftCleanup(fileName: string | null | undefined): void {
  const { images } = useServices();
  const store = useAppStore();
  useEffect(() => {
    if (!fileName) return;
    return () => void deleteImageIfUnused(images, store, fileName);
  }, [fileName, images, store]);
}

export function AvatarField({ name, draft, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation('avatar');
  const { images } = useServices();
  const savedUri = useAvatarUri();
  const { isPending } = useAppSelector(selectLocalAvatar);
  const imageUri = draft ? draft.fileName && images.getUri(draft.fileName) : savedUri;
  const picker = useMutation({
    mutationFn: () => images.pickSquareImage(),
    onSuccess: (fileName) => {
      if (fileName) onChange({ fileName });
    },
  });
  useDraftCleanup(draft?.fileName);

  return (
    <Column gap="md">
      <Column gap="md" align="center">
        <Avatar name={name} imageUri={imageUri} size={88} />
        <Row gap="md" justify="center" isWrapping>
          <Button
            variant="tonal"
            size="small"
            icon={ImageIcon}
            label={t(imageUri ? 'change' : 'add')}
            isLoading={picker.isPending}
            onPress={() => picker.mutate()}
          />
          {imageUri ? (
            <Button
              variant="text"
              size="small"
              label={t('remove')}
              onPress={() => onChange({ fileName: null })}
            />
          ) : null}
        </Row>
        <AppText variant="caption" align="center">
          {t(isPending && !draft ? 'pending' : 'visibility')}
        </AppText>
      </Column>
      {picker.isError && <ValidationMessage message={t('unusable')} />}
    </Column>
  );
}

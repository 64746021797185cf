import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { Column, Row } from '../../components/Stack';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectLocalAvatar } from './localAvatar';
import { useAvatarUri, useImageCleanup } from './useAvatar';

/** An unsaved choice. `fileName: null` removes the avatar. */
export type AvatarDraft = { fileName: string | null };

type AvatarFieldProps = {
  name: string;
  draft: AvatarDraft | null;
  onChange: (draft: AvatarDraft) => void;
};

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
  useImageCleanup(draft?.fileName);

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

import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { useServices } from '../../services/ServicesContext';
import { useHouse } from './HouseProvider';

type Invitation = {
  /** Spells the code, which a screen reader would otherwise pronounce as a word. */
  spokenLabel: string;
  shareInvitation: () => Promise<void>;
};

export function useInvitation(): Invitation {
  const { t } = useTranslation(['house', 'common']);
  const { files } = useServices();
  const showSnackbar = useSnackbar();
  const { name, joinCode } = useHouse().house;
  return {
    spokenLabel: joinSpoken(t('code.share'), [...joinCode].join(' ')),
    shareInvitation: () =>
      files
        .shareText(t('code.invitation', { name, joinCode }))
        .catch(() => showSnackbar({ message: t('common:error.unavailable') })),
  };
}

import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { updateRecord } from '../../domain/records/changes';
import type { StudyBlock } from '../../domain/records/records';
import type { Placement } from '../../domain/revision/placement';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useCommitChanges } from '../data/useCommitChanges';

/**
 * Returns the function that moves and pins a block, or explains the conflict. It resolves with
 * whether the block moved.
 */
export function useBlockMove(): (block: StudyBlock, placement: Placement) => Promise<boolean> {
  const { t } = useTranslation('revision');
  const { formatDateTime } = useFormatter();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const commitChanges = useCommitChanges();

  return async (block, { start, conflict }) => {
    if (conflict) showSnackbar({ message: t(`conflict.${conflict}`) });
    if (!start || start === block.start) return false;

    const isStored = await commitChanges(
      [updateRecord('studyBlock', block.id, { start, isPinned: true })],
      { undoMessage: t('move.moved', { time: formatDateTime(start, 'shortWeekdayDayMonth') }) },
    );
    if (isStored) haptics.playEffect('success');
    return isStored;
  };
}

import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useUpcomingClassEvents } from '../useUpcomingClassEvents';

type EmptyGridProps = Pick<ComponentProps<typeof EmptyState>, 'actions'>;

export function EmptyGrid({ actions }: EmptyGridProps): ReactElement {
  const { t } = useTranslation('timetable');
  const classEvents = useUpcomingClassEvents();
  return (
    <EmptyState
      icon={Clock}
      title={t('grid.noPeriods')}
      message={classEvents?.length ? t('grid.classEvents') : undefined}
      actions={actions}
    />
  );
}

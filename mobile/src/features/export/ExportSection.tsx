import Archive from 'lucide-react-native/icons/archive';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useExport } from './useExport';

const EXPORT_OPTIONS = [
  { exportType: 'calendar', icon: CalendarArrowUp },
  { exportType: 'data', icon: Archive },
] as const;

export function ExportSection(): ReactElement {
  const { t } = useTranslation('export');
  const { shareExport, pendingType } = useExport();
  return (
    <Section title={t('heading')}>
      <ListCard>
        {EXPORT_OPTIONS.map(({ exportType, icon }) => (
          <ListRow
            key={exportType}
            title={t(`${exportType}.title`)}
            subtitle={t(`${exportType}.description`)}
            leading={<IconTile icon={icon} tint="neutral" />}
            trailing={pendingType === exportType ? <Spinner /> : <Icon icon={Share} size={18} />}
            onPress={() => shareExport(exportType)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

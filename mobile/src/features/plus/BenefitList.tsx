import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

const BENEFITS = [
  { id: 'revision', icon: CalendarCheck, tint: 'green' },
  { id: 'study', icon: Layers, tint: 'blue' },
  { id: 'everyday', icon: House, tint: 'orange' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation('plus');
  return (
    <ListCard>
      {BENEFITS.map(({ id, icon, tint }) => (
        <ListRow
          key={id}
          title={t(`benefits.${id}.title`)}
          subtitle={t(`benefits.${id}.description`)}
          leading={<IconTile icon={icon} tint={tint} />}
        />
      ))}
    </ListCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { HouseGuard } from '../../features/house/HouseProvider';
import { GeneralSection } from '../../features/house/settings/GeneralSection';
import { JoinCodeCard } from '../../features/house/settings/JoinCodeCard';
import { MemberSection } from '../../features/house/settings/MemberSection';

export function HouseSettingsScreen(): ReactElement {
  const { t } = useTranslation('house');
  return (
    <StackScreen title={t('settings.title')}>
      <HouseGuard>
        <JoinCodeCard />
        <MemberSection />
        <GeneralSection />
      </HouseGuard>
    </StackScreen>
  );
}

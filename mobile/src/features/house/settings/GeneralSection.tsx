import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Spinner } from '../../../components/Spinner';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { usePreference } from '../../preferences/usePreference';
import { useCostSummary } from '../costs/useCosts';
import { useHouse } from '../HouseProvider';
import { lastHouseNamePreference } from '../RemovalNotice';
import { useHouseRequests } from '../useHouseRequests';
import { useConfirmedRequest } from './useConfirmedRequest';

function useLeaveMessage(): string {
  const { t } = useTranslation('house');
  const { formatMoney } = useFormatter();
  const { house, accountId } = useHouse();
  const balanceCents = useCostSummary()?.balances[accountId];
  if (house.members.length === 1) return t('leave.lastMemberMessage');
  if (!balanceCents) return t('leave.message');
  const amount = formatMoney(Math.abs(balanceCents), house.currency);
  return `${t('leave.balance', { amount })} ${t('leave.message')}`;
}

export function GeneralSection(): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const { house } = useHouse();
  const { leaveHouse } = useHouseRequests();
  const [, setLastHouseName] = usePreference(lastHouseNamePreference);
  const message = useLeaveMessage();
  const { confirmAndSend, isSending } = useConfirmedRequest(
    {
      title: t('leave.title'),
      message,
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
    },
    async () => {
      await leaveHouse(house.id);
      setLastHouseName(null);
      navigation.dispatch(StackActions.popToTop());
    },
  );

  return (
    <Section title={t('title')}>
      <ListCard>
        <ListRow
          title={t('editor.editTitle')}
          subtitle={joinDetails(house.name, house.currency)}
          leading={<IconTile icon={Pencil} tint="neutral" />}
          onPress={() => navigation.navigate('HouseEditor')}
        />
        <ListRow
          title={t('leave.label')}
          leading={<IconTile icon={LogOut} tint="neutral" />}
          trailing={isSending && <Spinner />}
          onPress={confirmAndSend}
        />
      </ListCard>
    </Section>
  );
}

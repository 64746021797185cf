import UserMinus from 'lucide-react-native/icons/user-minus';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Spinner } from '../../../components/Spinner';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { toLocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { BlockedWriteContext } from '../../data/useCommitChanges';
import { useHouse } from '../HouseProvider';
import { MemberAvatar } from '../MemberAvatar';
import { useHouseRequests } from '../useHouseRequests';
import { useConfirmedRequest } from './useConfirmedRequest';

function RemoveMemberButton({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation('house');
  const { house, getMemberLabel } = useHouse();
  const { removeMember } = useHouseRequests();
  const onBlockedWrite = useContext(BlockedWriteContext);
  const name = getMemberLabel(memberId);
  const { confirmAndSend, isSending } = useConfirmedRequest(
    {
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
    },
    () => removeMember(house.id, memberId),
  );

  if (isSending) return <Spinner />;
  return (
    <IconButton
      variant="plain"
      icon={UserMinus}
      label={t('remove.label', { name })}
      onPress={onBlockedWrite ?? confirmAndSend}
    />
  );
}

export function MemberSection(): ReactElement {
  const { t } = useTranslation('house');
  const { formatDate } = useFormatter();
  const { house, accountId, getMemberLabel } = useHouse();
  const isOwner = house.ownerId === accountId;

  return (
    <Section
      title={t('settings.members')}
      detail={t('settings.memberCount', {
        current: house.members.length,
        maximum: FIELD_LIMITS.house.members.maxItems,
      })}
    >
      <ListCard>
        {house.members.map(({ id, joinedAt }) => (
          <ListRow
            key={id}
            title={getMemberLabel(id)}
            subtitle={t('member.since', {
              date: formatDate(toLocalDate(new Date(joinedAt)), 'shortDayMonthYear'),
            })}
            leading={<MemberAvatar memberId={id} size={40} />}
            badge={id === house.ownerId ? { label: t('member.owner') } : undefined}
            trailingControl={isOwner && id !== accountId && <RemoveMemberButton memberId={id} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

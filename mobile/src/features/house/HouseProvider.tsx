import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { useRequiredContext } from '../../components/useRequiredContext';
import { listMemberNames } from '../../domain/house/listMemberNames';
import type { House } from '../../domain/records/records';
import { useServices } from '../../services/ServicesContext';
import type { TintName } from '../../theme/tints';
import { useAccount } from '../account/useAccount';
import { resolveAvatarUrl, useAvatarUri } from '../avatar/useAvatar';
import { useStoredHouse } from './useStoredHouse';

const MEMBER_TINTS: TintName[] = ['yellow', 'blue', 'pink', 'teal', 'purple', 'orange', 'green'];

/** `name` is empty for a member without one. `label` is never empty, and unique in the house. */
type MemberAppearance = { name: string; label: string; imageUri: string | null; tint: TintName };

type HouseContextValue = {
  house: House;
  accountId: string;
  /** In joining order. */
  memberIds: string[];
  /** `undefined` for a former member. */
  getMemberAppearance: (id: string) => MemberAppearance | undefined;
  /** The member's name, "You" or "Former housemate". */
  getMemberLabel: (id: string) => string;
};

const HouseContext = createContext<HouseContextValue | null>(null);

export function HouseProvider({
  house,
  children,
}: {
  house: House;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('house');
  const { apiUrl } = useServices().network;
  const { id: accountId, displayName: accountName } = useAccount();
  const accountAvatarUri = useAvatarUri();

  const value = useMemo<HouseContextValue>(() => {
    // The account's own name and avatar may have edits that the server has not received.
    const names = house.members.map(({ id, displayName }) =>
      id === accountId ? accountName : displayName,
    );
    const labels = listMemberNames(names, t('member.unnamed'));
    const appearancesById = new Map<string, MemberAppearance>(
      house.members.map(({ id, avatarUrl }, index) => [
        id,
        {
          name: names[index] ?? '',
          label: labels[index] ?? '',
          imageUri: id === accountId ? accountAvatarUri : resolveAvatarUrl(apiUrl, avatarUrl),
          tint: MEMBER_TINTS[index] ?? 'gray',
        },
      ]),
    );
    return {
      house,
      accountId,
      memberIds: house.members.map(({ id }) => id),
      getMemberAppearance: (id) => appearancesById.get(id),
      getMemberLabel: (id) =>
        id === accountId ? t('member.you') : (appearancesById.get(id)?.label ?? t('member.former')),
    };
  }, [accountAvatarUri, accountId, accountName, apiUrl, house, t]);

  return <HouseContext value={value}>{children}</HouseContext>;
}

/** Provides the house to a screen above the house screen, and closes it if the membership ends. */
export function HouseGuard({ children }: { children: ReactNode }): ReactElement | null {
  const house = useStoredHouse();
  useGoBackWhen(house === null);
  return house ? <HouseProvider house={house}>{children}</HouseProvider> : null;
}

export function useHouse(): HouseContextValue {
  return useRequiredContext(HouseContext, 'HouseProvider');
}

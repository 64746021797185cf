import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { useHouse } from './HouseProvider';

const FORMER_MEMBER_APPEARANCE = { name: '', tint: 'neutral' } as const;

export function MemberAvatar({
  memberId,
  size = 36,
}: {
  memberId: string;
  size?: number;
}): ReactElement {
  const appearance = useHouse().getMemberAppearance(memberId) ?? FORMER_MEMBER_APPEARANCE;
  return <Avatar {...appearance} size={size} />;
}

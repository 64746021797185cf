import union from 'lodash/union';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { joinSpoken } from '../../components/joinText';
import { Section } from '../../components/Section';
import { useHouse } from './HouseProvider';

type MemberChipsProps = {
  title: string;
  selectedIds: string[];
  selectionRole?: 'radio' | 'checkbox';
  onPress: (memberId: string) => void;
  /** Chips after those of the members. */
  children?: ReactNode;
};

/** A section with a chip for each member, and for each former member who was initially selected. */
export function MemberChips({
  title,
  selectedIds,
  selectionRole,
  onPress,
  children,
}: MemberChipsProps): ReactElement {
  const { memberIds, getMemberAppearance, getMemberLabel } = useHouse();
  const [initialIds] = useState(selectedIds);
  return (
    <Section title={title}>
      <ChipGroup>
        {union(memberIds, initialIds, selectedIds).map((id) => (
          <Chip
            key={id}
            label={getMemberLabel(id)}
            spokenLabel={joinSpoken(title, getMemberLabel(id))}
            tint={getMemberAppearance(id)?.tint ?? 'gray'}
            selectionRole={selectionRole}
            isSelected={selectedIds.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
        {children}
      </ChipGroup>
    </Section>
  );
}

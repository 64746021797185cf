import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTheme, type ThemeTintName } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tint?: ThemeTintName;
};

export type ChoiceRequest<Value> = {
  title: string;
  message?: string;
  options: SheetOption<Value>[];
  /** With a value, the options are radio buttons. Without one, they are actions. */
  selectedValue?: Value;
};

type OptionSheetProps<Value> = ChoiceRequest<Value> & {
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();
  const hasSelection = selectedValue !== undefined;

  function renderRadioMark(isSelected: boolean): ReactNode {
    return (
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? colors.primary : colors.outline}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && <AppText color={colors.textSecondary}>{message}</AppText>}
      <ListCard>
        {options.map(({ value, label, description, icon, tint }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            leading={icon && <IconTile icon={icon} tint={tint} />}
            role={hasSelection ? 'radio' : 'button'}
            aria-checked={hasSelection ? value === selectedValue : undefined}
            trailing={hasSelection && renderRadioMark(value === selectedValue)}
            onPress={() => onSelect(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

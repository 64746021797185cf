import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { RoundToggle } from './RoundToggle';

type IconPickerProps<Key extends string> = {
  icons: Record<Key, LucideIcon>;
  getLabel: (key: Key) => string;
  value: string;
  onChange: (key: Key) => void;
};

export function IconPicker<Key extends string>({
  icons,
  getLabel,
  value,
  onChange,
}: IconPickerProps<Key>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" isWrapping>
      {(Object.keys(icons) as Key[]).map((key) => (
        <RoundToggle
          key={key}
          role="radio"
          label={getLabel(key)}
          isSelected={key === value}
          onPress={() => onChange(key)}
        >
          <Icon icon={icons[key]} color={key === value ? colors.onPrimary : undefined} />
        </RoundToggle>
      ))}
    </Row>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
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
    <Row isWrapping style={styles.grid}>
      {(Object.keys(icons) as Key[]).map((key) => (
        <Column key={key} align="center" style={styles.cell}>
          <RoundToggle
            role="radio"
            label={getLabel(key)}
            isSelected={key === value}
            onPress={() => onChange(key)}
          >
            <Icon icon={icons[key]} color={key === value ? colors.onPrimary : undefined} />
          </RoundToggle>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md, marginHorizontal: -spacing.sm },
  // Six columns.
  cell: { width: '16.6%' },
});

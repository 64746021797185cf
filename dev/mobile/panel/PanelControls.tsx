import startCase from 'lodash/startCase';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { palettes } from '../../../mobile/src/theme/palettes';

export const panelColors = palettes.paper.light;

type PanelButtonProps = {
  label: string;
  /** When defined, the button is a radio option. */
  isChecked?: boolean;
  onPress: () => void;
};

export function PanelButton({ label, isChecked, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isChecked && styles.checkedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
    </Pressable>
  );
}

type PanelSectionProps = { title: string; role?: 'group' | 'radiogroup'; children: ReactNode };

export function PanelSection({ title, role = 'group', children }: PanelSectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View role={role} aria-label={title} style={styles.buttons}>
        {children}
      </View>
    </View>
  );
}

type OptionSectionProps<Option> = {
  title: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
};

export function OptionSection<Option extends string>({
  title,
  options,
  value,
  onChange,
}: OptionSectionProps<Option>): ReactElement {
  return (
    <PanelSection title={title} role="radiogroup">
      {options.map((option) => (
        <PanelButton
          key={option}
          label={startCase(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 12, fontSize: 17, fontWeight: '600', color: panelColors.text },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 44,
    paddingHorizontal: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: panelColors.outline,
    backgroundColor: panelColors.surface,
  },
  checkedButton: { borderColor: panelColors.primary, backgroundColor: panelColors.primary },
  pressedButton: { opacity: 0.7 },
  label: { fontSize: 15, color: panelColors.text },
  checkedLabel: { fontWeight: '700', color: panelColors.onPrimary },
});

import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { HapticEffect } from '../services/haptics';
import { useServices } from '../services/ServicesContext';

export type AppPressableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** What a screen reader speaks. */
  label: string;
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
};

export function AppPressable({
  label,
  onPress,
  haptic,
  style,
  role = 'button',
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    if (haptic) haptics.playEffect(haptic);
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

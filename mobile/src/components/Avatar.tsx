import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

type AvatarProps = { name: string; imageUri?: string | null; tint?: ThemeTintName; size?: number };

/** The initial shows until the image has loaded, and stays if it cannot. */
export function Avatar({ name, imageUri, tint = 'yellow', size = 40 }: AvatarProps): ReactElement {
  const { container, content } = useTheme().tints[tint];
  const [initial] = Array.from(name.trim());

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: container }]}
    >
      {initial ? (
        <AppText
          variant={size > 56 ? 'headline' : 'bodyStrong'}
          color={content}
          maxFontSizeMultiplier={1}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon icon={User} size={size / 2} color={content} />
      )}
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';

/** The height of what covers the bottom of the content: the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);

/** The padding of a screen's content, for a screen that brings its own list. */
export function useContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  return {
    paddingHorizontal: spacing.xl,
    paddingBottom: useContext(BottomInsetContext) + spacing.xl,
  };
}

type ScreenScrollViewProps = {
  children: ReactNode;
  /** The height of a footer that rides on top of the keyboard. */
  footerHeight?: number;
};

export function ScreenScrollView({
  children,
  footerHeight = 0,
}: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});

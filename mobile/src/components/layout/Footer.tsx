import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { PinnedContent } from './PinnedContent';

/** The actions pinned under a screen or sheet, clear of the home indicator. */
export function Footer(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <PinnedContent>
      <View
        {...viewProps}
        style={[
          styles.footer,
          { backgroundColor: colors.background, paddingBottom: bottom + spacing.lg },
        ]}
      />
    </PinnedContent>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, gap: spacing.md },
});

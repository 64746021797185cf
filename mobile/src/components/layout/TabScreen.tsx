import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import upperFirst from 'lodash/upperFirst';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useSnackbarClearance } from '../overlay/SnackbarProvider';
import { Column, Row } from '../Stack';
import { PinnedContent } from './PinnedContent';
import { ScreenFrame } from './ScreenFrame';
import { BottomInsetContext, ScreenScrollView } from './ScreenScrollView';

type TabScreenProps = {
  caption: string;
  title: string;
  /** Sets the title smaller at the same header height, for a long one beside several actions. */
  isTitleCompact?: boolean;
  actions?: ReactNode;
  /** The height of a control that floats above the tab bar, which snackbars must not cover. */
  floatingControlHeight?: number;
  /** When false, the children bring their own list and pad it with `useContentPadding`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function TabScreen({
  caption,
  title,
  isTitleCompact,
  actions,
  floatingControlHeight = 0,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  useSnackbarClearance(tabBarHeight + floatingControlHeight);
  return (
    <ScreenFrame>
      <PinnedContent>
        <Row gap="sm" style={styles.header}>
          <Column isFlexible>
            <AppText variant="caption">{upperFirst(caption) || ' '}</AppText>
            <AppText
              variant={isTitleCompact ? 'title' : 'headline'}
              role="heading"
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {upperFirst(title)}
            </AppText>
          </Column>
          {actions}
        </Row>
      </PinnedContent>
      <BottomInsetContext value={tabBarHeight}>
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
      </BottomInsetContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  title: { lineHeight: typography.headline.lineHeight },
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});

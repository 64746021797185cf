import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import upperFirst from 'lodash/upperFirst';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { ScreenFrame } from './ScreenFrame';
import { BottomInsetContext, ScreenScrollView } from './ScreenScrollView';

type TabScreenProps = {
  caption: string;
  title: string;
  actions?: ReactNode;
  /** When false, the children bring their own list and pad it with `useContentPadding`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function TabScreen({
  caption,
  title,
  actions,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <ScreenFrame>
      <Row gap="sm" style={styles.header}>
        <Column isFlexible>
          <AppText variant="caption">{upperFirst(caption) || ' '}</AppText>
          <AppText variant="headline" role="heading">
            {upperFirst(title)}
          </AppText>
        </Column>
        {actions}
      </Row>
      <BottomInsetContext value={tabBarHeight}>
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
      </BottomInsetContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});

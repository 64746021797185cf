import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useSnackbarClearance } from '../overlay/SnackbarProvider';
import { Column, Row } from '../Stack';
import { createHeightHandler } from './createHeightHandler';
import { Footer } from './Footer';
import { PinnedContent } from './PinnedContent';
import { ScreenFrame } from './ScreenFrame';
import { BottomInsetContext, ScreenScrollView } from './ScreenScrollView';

const DISMISS_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

/** Lets a wrapper of the screen pin a banner under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export type StackScreenProps = {
  title?: string;
  dismissAction?: keyof typeof DISMISS_ICONS | 'none';
  actions?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** When false, the children bring their own list and pad it with `useContentPadding`. */
  isScrollable?: boolean;
  children?: ReactNode;
};

export function StackScreen({
  title,
  dismissAction = 'back',
  actions,
  footer,
  isScrollable = true,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarClearance(footerHeight);

  return (
    <ScreenFrame>
      <PinnedContent>
        <Row gap="md" style={styles.header}>
          {dismissAction !== 'none' && (
            <IconButton
              icon={DISMISS_ICONS[dismissAction]}
              label={t(`actions.${dismissAction}`)}
              onPress={navigation.goBack}
            />
          )}
          <Column isFlexible justify="center" style={styles.title}>
            {title ? (
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
          </Column>
          {actions}
        </Row>
        {banner ? <Column style={styles.banner}>{banner}</Column> : null}
      </PinnedContent>
      <BottomInsetContext value={footer ? 0 : bottom}>
        {isScrollable ? (
          <ScreenScrollView footerHeight={footerHeight}>{children}</ScreenScrollView>
        ) : (
          <Column isFlexible>{children}</Column>
        )}
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onLayout={createHeightHandler(setFooterHeight)}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  banner: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  title: { minHeight: MIN_TOUCH_SIZE },
});

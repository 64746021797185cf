import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinSpoken } from '../../components/joinText';
import { Row } from '../../components/Stack';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { useHouse } from './HouseProvider';
import { MemberAvatar } from './MemberAvatar';
import { useInvitation } from './useInvitation';

const MAX_AVATAR_COUNT = 4;

export const MemberBar = memo(function MemberBar(): ReactElement {
  const { t } = useTranslation('house');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { house, memberIds, getMemberLabel } = useHouse();
  const { spokenLabel, shareInvitation } = useInvitation();
  const visibleIds =
    memberIds.length > MAX_AVATAR_COUNT ? memberIds.slice(0, MAX_AVATAR_COUNT - 1) : memberIds;
  const hiddenCount = memberIds.length - visibleIds.length;

  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <AppPressable
        label={joinSpoken(t('settings.members'), ...memberIds.map(getMemberLabel))}
        onPress={() => navigation.navigate('HouseSettings')}
        style={styles.avatars}
      >
        {visibleIds.map((id) => (
          <MemberAvatar key={id} memberId={id} />
        ))}
        {hiddenCount > 0 && <Badge label={`+${hiddenCount}`} />}
      </AppPressable>
      <PressableCard label={spokenLabel} onPress={shareInvitation} style={styles.codeButton}>
        <AppText variant="captionStrong" style={styles.code}>
          {house.joinCode}
        </AppText>
        <Icon icon={Share} size={17} color={colors.text} />
      </PressableCard>
    </Row>
  );
});

const styles = StyleSheet.create({
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  codeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: 0,
  },
  code: { letterSpacing: 1.5 },
});

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CheckboxMark } from '../../components/form/Checkbox';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { updateRecord } from '../../domain/records/changes';
import type { ShoppingItem } from '../../domain/records/records';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useCommitChanges } from '../data/useCommitChanges';

export const ShoppingItemRow = memo(function ShoppingItemRow({
  id,
  text,
  checked,
}: ShoppingItem): ReactElement {
  const { t } = useTranslation('shopping');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();

  return (
    <Row>
      <AppPressable
        role="checkbox"
        aria-checked={checked}
        label={text}
        haptic="selection"
        onPress={() => commitChanges([updateRecord('shoppingItem', id, { checked: !checked })])}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={checked} />
        <AppText
          variant={checked ? 'body' : 'bodyStrong'}
          color={checked ? colors.textSecondary : undefined}
          style={[styles.text, checked && styles.struckThrough]}
        >
          {text}
        </AppText>
      </AppPressable>
      <AppPressable
        label={t('editItem', { text })}
        onPress={() => navigation.navigate('ShoppingItemEditor', { itemId: id })}
        style={styles.editButton}
      >
        <Icon icon={Pencil} size={17} />
      </AppPressable>
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  editButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

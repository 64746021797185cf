import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { resolveCategory } from '../../domain/budget/categories';
import type { BudgetEntry } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useIsLargeText } from '../../theme/fontScale';
import { CATEGORY_STYLES } from './categoryStyles';
import { useAmountFormatter } from './useAmountFormatter';

export const BudgetEntryRow = memo(function BudgetEntryRow({
  entry,
}: {
  entry: BudgetEntry;
}): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const category = resolveCategory(entry);
  const categoryName = t(`categories.${category}`);
  const subtitle = joinDetails(
    formatRelativeDate(entry.date, today),
    entry.isIncome && t('income'),
  );
  const amountText = `${entry.isIncome ? '+' : '−'}${formatAmount(entry.amountCents)}`;

  return (
    <ListRow
      title={entry.note || categoryName}
      subtitle={subtitle}
      spokenLabel={joinSpoken(entry.note, categoryName, subtitle, amountText)}
      leading={<IconTile {...CATEGORY_STYLES[category]} />}
      value={isLargeText ? amountText : undefined}
      trailing={!isLargeText && <AppText variant="bodyStrong">{amountText}</AppText>}
      onPress={() => navigation.navigate('BudgetEntryEditor', { entryId: entry.id })}
    />
  );
});

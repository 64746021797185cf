import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/form/Hint';
import { ValidationMessage } from '../../../components/form/ValidationMessage';
import { splitAmount } from '../../../domain/house/balances';
import { parseAmount } from '../../../domain/money/parseAmount';
import { useCostFormatter } from './useCostFormatter';

type SplitSummaryProps = { amountText: string; splitIds: string[] };

export function SplitSummary({ amountText, splitIds }: SplitSummaryProps): ReactElement {
  const { t } = useTranslation('house');
  const { formatAmount } = useCostFormatter();
  if (splitIds.length === 0) return <ValidationMessage message={t('split.required')} />;

  const amount = parseAmount(amountText);
  if ('error' in amount) return <Hint icon={Scale} text={t('split.equal')} />;

  const { shareCents, remainderCents } = splitAmount({ ...amount, splitIds });
  const share = formatAmount(shareCents);
  const text =
    remainderCents === 0
      ? t('split.share', { share })
      : t('split.shareWithRemainder', { share, remainder: formatAmount(remainderCents) });
  return <Hint icon={Scale} text={text} />;
}

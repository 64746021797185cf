import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../../domain/house/balances';
import { addMonthsToDate, getMonthRange, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { useHouse } from '../HouseProvider';

type CostFormatter = {
  formatAmount: (amountCents: number) => string;
  /** Includes the year unless the month is one of the last twelve. */
  formatMonth: (date: LocalDate) => string;
  /** "Ana to you". */
  formatTransfer: (transfer: Transfer) => string;
};

export function useCostFormatter(): CostFormatter {
  const { t } = useTranslation('house');
  const { formatDate, formatMoney } = useFormatter();
  const today = useToday();
  const { house, accountId, getMemberLabel } = useHouse();

  return {
    formatAmount: (amountCents) => formatMoney(amountCents, house.currency),
    formatMonth: (date) => {
      const { start } = getMonthRange(date);
      const isRecent = start <= today && today < addMonthsToDate(start, 12);
      return formatDate(date, isRecent ? 'month' : 'monthYear');
    },
    formatTransfer: ({ payerId, recipientId }) => {
      const payer = getMemberLabel(payerId);
      const recipient = getMemberLabel(recipientId);
      if (payerId === accountId) return t('transfer.fromYou', { recipient });
      if (recipientId === accountId) return t('transfer.toYou', { payer });
      return t('transfer.betweenOthers', { payer, recipient });
    },
  };
}

/** Returns the function that words the account's own balance: "You get back €18.41". */
export function useBalanceFormatter(): (balanceCents: number, currency: string) => string {
  const { t } = useTranslation('house');
  const { formatMoney } = useFormatter();
  return (balanceCents, currency) => {
    if (balanceCents === 0) return t('balance.even');
    const amount = formatMoney(Math.abs(balanceCents), currency);
    return t(balanceCents > 0 ? 'balance.credit' : 'balance.debt', { amount });
  };
}

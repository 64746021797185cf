import { useFormatter } from '../../i18n/LocaleProvider';
import { useCurrency } from '../account/useAccount';

/** Returns the function that formats an amount in the account's currency. */
export function useAmountFormatter(): (amountCents: number) => string {
  const { formatMoney } = useFormatter();
  const currency = useCurrency();
  return (amountCents) => formatMoney(amountCents, currency);
}

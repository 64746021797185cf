import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { CURRENCY_CODES, isCurrencyCode } from '../../domain/money/currencies';
import { useServices } from '../../services/ServicesContext';

type CurrencyPicker = (selectedCurrency: string, message: string) => Promise<string | undefined>;

export function useCurrencyPicker(): CurrencyPicker {
  const { t } = useTranslation('money');
  const { localization } = useServices();
  const { requestChoice } = usePrompts();

  return (selectedCurrency, message) => {
    const codes = uniq([selectedCurrency, localization.getSettings().currency, ...CURRENCY_CODES]);
    return requestChoice({
      title: t('currency.title'),
      message,
      options: codes.map((code) =>
        isCurrencyCode(code)
          ? { value: code, label: t(`currency.names.${code}`), description: code }
          : { value: code, label: code },
      ),
      selectedValue: selectedCurrency,
    });
  };
}

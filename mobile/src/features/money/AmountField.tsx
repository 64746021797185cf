import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/form/FormTextField';
import { AMOUNT_LIMITS, parseAmount } from '../../domain/money/parseAmount';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing, typography } from '../../theme/tokens';

type AmountFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  currency: string;
  label?: string;
  autoFocus?: boolean;
};

/** The form value is the typed text: fill it with `toAmountText` and read it with `toAmountCents`. */
export function AmountField<Values extends FieldValues>({
  currency,
  label,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('money');
  const { formatMoney } = useFormatter();

  function validateAmount(text: string): string | undefined {
    const result = parseAmount(text);
    if (!('error' in result)) return undefined;
    return t(`errors.${result.error}`, {
      minimum: formatMoney(AMOUNT_LIMITS.minimum, currency),
      maximum: formatMoney(AMOUNT_LIMITS.maximum, currency),
    });
  }

  return (
    <FormTextField
      {...fieldProps}
      label={`${label ?? t('amount')} (${currency})`}
      placeholder={formatMoney(0, currency)}
      inputMode="decimal"
      maxFontSizeMultiplier={1.3}
      validate={validateAmount}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});

import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { parsePercentage } from '../../domain/text/parsePercentage';

type WeightFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The weight that an empty field stands for. */
  defaultWeight: number | undefined;
};

export function WeightField<Values extends FieldValues>({
  defaultWeight,
  ...fieldProps
}: WeightFieldProps<Values>): ReactElement {
  const { t } = useTranslation('deadlines');

  return (
    <FormTextField
      {...fieldProps}
      placeholder={defaultWeight?.toString()}
      inputMode="decimal"
      validate={(text) =>
        text !== '' && parsePercentage(text) === null ? t('editor.weightInvalid') : undefined
      }
    />
  );
}

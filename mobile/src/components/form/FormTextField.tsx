import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'maxLength' | 'ref'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Checked on save, not while typing, so that pasted text is never cut silently. */
  maxLength?: number;
  /** Makes the field required. */
  requiredMessage?: string;
  /** Receives the trimmed text and returns a message if it is invalid. */
  validate?: (text: string) => string | undefined;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength = Infinity,
  requiredMessage,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateText(untrimmedText: string): string | undefined {
    const text = untrimmedText.trim();
    if (text === '' && requiredMessage) return requiredMessage;
    if (text.length > maxLength) return t('validation.tooLong', { maxLength, length: text.length });
    return validate?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
    />
  );
}

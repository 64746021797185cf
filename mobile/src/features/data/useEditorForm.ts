import { useLayoutEffect, useState } from 'react';
import {
  createFormControl,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** A form and its current values. `useForm` would render the editor twice before its first frame. */
export function useEditorForm<Values extends FieldValues>(
  defaultValues: Values,
): { form: UseFormReturn<Values>; values: Values } {
  const [values, setValues] = useState(defaultValues);
  const [{ formControl }] = useState(() =>
    createFormControl<Values>({ defaultValues: defaultValues as DefaultValues<Values> }),
  );
  const formState = useFormState({ control: formControl.control });

  useLayoutEffect(
    () =>
      formControl.subscribe({
        formState: { values: true },
        callback: (state) => setValues({ ...state.values }),
      }),
    [formControl],
  );

  return { form: { ...formControl, formState }, values };
}

import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferenceChanged } from './preferencesSlice';

/** A setting that stays on this device until sign-out. The value must survive JSON. */
export type Preference<Value> = { key: string; defaultValue: Value };

export function usePreference<Value>({
  key,
  defaultValue,
}: Preference<Value>): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(({ preferences }) =>
    key in preferences ? (preferences[key] as Value) : defaultValue,
  );
  const setValue = useCallback(
    (nextValue: Value) => void dispatch(preferenceChanged({ key, value: nextValue })),
    [dispatch, key],
  );
  return [value, setValue];
}

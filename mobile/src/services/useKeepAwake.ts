import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the display on while `isActive` holds and the caller's screen is focused. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => (isActive ? keepAwake.acquireLock() : undefined), [isActive, keepAwake]),
  );
}

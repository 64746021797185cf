import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen as soon as it is on top while `condition` holds, as after its record's deletion. */
export function useGoBackWhen(condition: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (condition) navigation.goBack();
    }, [condition, navigation]),
  );
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated reads the setting once at launch; the subscription follows later changes. */
export function useSystemReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return isReducedMotion;
}

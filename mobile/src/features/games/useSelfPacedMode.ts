import { usePreference, type Preference } from '../preferences/usePreference';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const SELF_PACED_PREFERENCE: Preference<boolean | null> = {
  key: 'games.isSelfPaced',
  defaultValue: null,
};

/** Until the user sets the mode, it is on while a screen reader is enabled. */
export function useSelfPacedMode(): [boolean, (isSelfPaced: boolean) => void] {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [isSelfPaced, setIsSelfPaced] = usePreference(SELF_PACED_PREFERENCE);
  return [isSelfPaced ?? isScreenReaderEnabled, setIsSelfPaced];
}

import DoorOpen from 'lucide-react-native/icons/door-open';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { usePreference, type Preference } from '../preferences/usePreference';

/** The house that this device last showed. Leaving clears it, so only a removal keeps it. */
export const lastHouseNamePreference: Preference<string | null> = {
  key: 'lastHouseName',
  defaultValue: null,
};

/** A component of its own, so that storing the name does not render the screen again. */
export function HouseNameRecorder({ name }: { name: string }): null {
  const [, setLastHouseName] = usePreference(lastHouseNamePreference);
  useEffect(() => setLastHouseName(name), [name, setLastHouseName]);
  return null;
}

export function RemovalNotice(): ReactElement | null {
  const { t } = useTranslation('house');
  const [lastHouseName, setLastHouseName] = usePreference(lastHouseNamePreference);

  if (lastHouseName === null) return null;
  return (
    <Notice
      icon={DoorOpen}
      message={t('removal.message', { name: lastHouseName })}
      action={{ label: t('removal.dismiss'), onPress: () => setLastHouseName(null) }}
    />
  );
}

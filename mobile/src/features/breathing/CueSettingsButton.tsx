import Bell from 'lucide-react-native/icons/bell';
import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Sheet } from '../../components/overlay/Sheet';
import { useTheme } from '../../theme/ThemeProvider';
import { usePreference } from '../preferences/usePreference';
import { CUES_PREFERENCE } from './breathingPreferences';

const CUES = [
  { id: 'speech', icon: Speech, tint: 'purple' },
  { id: 'haptics', icon: Vibrate, tint: 'teal' },
  { id: 'bell', icon: Bell, tint: 'yellow' },
] as const;

/** A header button that shows whether a cue is audible and opens the switches of all cues. */
export function CueSettingsButton(): ReactElement {
  const { t } = useTranslation('breathing');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [enabledCues, setEnabledCues] = usePreference(CUES_PREFERENCE);

  return (
    <>
      <IconButton
        icon={enabledCues.speech || enabledCues.bell ? Volume2 : VolumeOff}
        label={t('cues.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('cues.title')} onClose={() => setIsOpen(false)}>
          <AppText color={colors.textSecondary}>{t('cues.message')}</AppText>
          <ListCard>
            {CUES.map(({ id, icon, tint }) => (
              <SwitchRow
                key={id}
                title={t(`cues.${id}.title`)}
                subtitle={t(`cues.${id}.subtitle`)}
                leading={<IconTile icon={icon} tint={tint} />}
                isOn={enabledCues[id]}
                onChange={(isOn) => setEnabledCues({ ...enabledCues, [id]: isOn })}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { joinSpoken } from '../../components/joinText';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { AMBIENT_SOUND_IDS, AMBIENT_SOUNDS, type AmbientSoundId } from './ambientSounds';
import { useAmbientSound } from './useAmbientSound';

type AmbientSoundPickerProps = {
  value: AmbientSoundId;
  onChange: (soundId: AmbientSoundId) => void;
  /** Whether the caller is playing `value`. If not, the picker previews a sound that is tapped. */
  isPlaying?: boolean;
};

function AmbientSoundSheet({
  value,
  onChange,
  isPlaying,
  onClose,
}: AmbientSoundPickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('sounds');
  const [previewSoundId, setPreviewSoundId] = useState<AmbientSoundId>('none');
  useAmbientSound(previewSoundId, !isPlaying);

  function selectSound(soundId: AmbientSoundId): void {
    setPreviewSoundId(soundId);
    onChange(soundId);
  }

  return (
    <OptionSheet
      title={t('title')}
      message={t('message')}
      options={AMBIENT_SOUND_IDS.map((soundId) => {
        const { icon, tint } = AMBIENT_SOUNDS[soundId];
        return { value: soundId, label: t(`names.${soundId}`), icon, tint };
      })}
      selectedValue={value}
      onSelect={selectSound}
      onClose={onClose}
    />
  );
}

/** A header button that shows the selected sound and opens the list of sounds. */
export function AmbientSoundPicker(props: AmbientSoundPickerProps): ReactElement {
  const { t } = useTranslation('sounds');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={AMBIENT_SOUNDS[props.value].icon}
        label={joinSpoken(t('title'), t(`names.${props.value}`))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AmbientSoundSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

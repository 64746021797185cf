import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import humAsset from '../../../assets/sounds/hum.wav';
import rainAsset from '../../../assets/sounds/rain.wav';
import wavesAsset from '../../../assets/sounds/waves.wav';

export const AMBIENT_SOUNDS = {
  none: { asset: null, icon: VolumeOff, tint: 'neutral' },
  rain: { asset: rainAsset, icon: CloudRain, tint: 'blue' },
  waves: { asset: wavesAsset, icon: WavesHorizontal, tint: 'teal' },
  hum: { asset: humAsset, icon: AudioWaveform, tint: 'orange' },
} as const;

export type AmbientSoundId = keyof typeof AMBIENT_SOUNDS;

export const AMBIENT_SOUND_IDS = Object.keys(AMBIENT_SOUNDS) as AmbientSoundId[];

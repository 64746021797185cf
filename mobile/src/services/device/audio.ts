import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { Audio, AudioAsset, Playback } from '../audio';

function startPlayback(asset: AudioAsset, { isLooping }: { isLooping: boolean }): Playback {
  // Speech shares the iOS audio session, and is cut off if a player deactivates it.
  let player: AudioPlayer | null = createAudioPlayer(asset, { keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish && !isLooping) stopPlayback();
  });

  function stopPlayback(): void {
    if (!player) return;
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    player = null;
  }

  player.loop = isLooping;
  player.play();

  return { stop: stopPlayback };
}

export function createDeviceAudio(): Audio {
  // Every sound is one that the user started, and it leaves their own music playing.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

  return {
    playLoop: (asset) => startPlayback(asset, { isLooping: true }),
    playOnce: (asset) => startPlayback(asset, { isLooping: false }),
  };
}

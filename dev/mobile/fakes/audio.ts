import type { Audio, AudioAsset, Playback } from '../../../mobile/src/services/audio';

export type RecordedPlayback = {
  asset: AudioAsset;
  isLooping: boolean;
  volume: number;
  status: 'playing' | 'paused' | 'stopped';
};

export type FakeAudio = Audio & { playbacks: RecordedPlayback[] };

export function createFakeAudio(): FakeAudio {
  const playbacks: RecordedPlayback[] = [];

  function recordPlayback(options: Omit<RecordedPlayback, 'status'>): Playback {
    const playback: RecordedPlayback = { ...options, status: 'playing' };
    playbacks.push(playback);

    function updatePlayback(changes: Partial<RecordedPlayback>): void {
      if (playback.status !== 'stopped') Object.assign(playback, changes);
    }

    return {
      pause: () => updatePlayback({ status: 'paused' }),
      resume: () => updatePlayback({ status: 'playing' }),
      stop: () => updatePlayback({ status: 'stopped' }),
      setVolume: (volume) => updatePlayback({ volume }),
    };
  }

  return {
    playbacks,
    playLoop: (asset, volume = 1) => recordPlayback({ asset, volume, isLooping: true }),
    playOnce: (asset, volume = 1) => recordPlayback({ asset, volume, isLooping: false }),
  };
}

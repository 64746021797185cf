import type { Audio, AudioAsset, Playback } from '../../../mobile/src/services/audio';

export type RecordedPlayback = {
  asset: AudioAsset;
  isLooping: boolean;
  status: 'playing' | 'stopped';
};

export type FakeAudio = Audio & { playbacks: RecordedPlayback[] };

export function createFakeAudio(): FakeAudio {
  const playbacks: RecordedPlayback[] = [];

  function recordPlayback(options: Omit<RecordedPlayback, 'status'>): Playback {
    const playback: RecordedPlayback = { ...options, status: 'playing' };
    playbacks.push(playback);
    return {
      stop: () => {
        playback.status = 'stopped';
      },
    };
  }

  return {
    playbacks,
    playLoop: (asset) => recordPlayback({ asset, isLooping: true }),
    playOnce: (asset) => recordPlayback({ asset, isLooping: false }),
  };
}

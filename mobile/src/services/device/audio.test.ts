import { requireNativeModule, SharedObject } from 'expo';

const ASSET = 1;
const players = [];

class NativeAudioPlayer extends SharedObject {
  loop = false;
  status = 'paused';

  constructor() {
    super();
    players.push(this);
  }

  setStatus(status) {
    if (this.status === 'released') throw new Error('the player is already released');
    this.status = status;
  }

  play = () => this.setStatus('playing');
  pause = () => this.setStatus('paused');
  remove = () => this.setStatus('removed');
  release = () => this.setStatus('released');
}

// jest-expo has no mock of this native module, and expo-audio reads it on import.
globalThis.expo.modules.ExpoAudio = {
  AudioPlayer: NativeAudioPlayer,
  AudioRecorder: SharedObject,
  setAudioModeAsync: async () => {},
};
const { createDeviceAudio } = jest.requireActual('./audio');

function emitFinish() {
  players[0].emit('playbackStatusUpdate', { didJustFinish: true });
}

beforeEach(() => {
  players.length = 0;
});

it('sets an audio mode that ignores the silent switch and mixes with other apps', () => {
  createDeviceAudio();

  expect(requireNativeModule('ExpoAudio').setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it.each([
  ['playLoop', true],
  ['playOnce', false],
])('%s starts a player with loop %s', (method, loop) => {
  createDeviceAudio()[method](ASSET);

  expect(players).toMatchObject([{ loop, status: 'playing' }]);
});

it('releases a one-shot player when it finishes', () => {
  createDeviceAudio().playOnce(ASSET);

  emitFinish();

  expect(players).toMatchObject([{ status: 'released' }]);
});

it('keeps a looping player when an iteration finishes', () => {
  createDeviceAudio().playLoop(ASSET);

  emitFinish();

  expect(players).toMatchObject([{ status: 'playing' }]);
});

it('releases the player on stop', () => {
  createDeviceAudio().playLoop(ASSET).stop();

  expect(players).toMatchObject([{ status: 'released' }]);
});

it('ignores stop after the player is released', () => {
  const { stop } = createDeviceAudio().playOnce(ASSET);
  emitFinish();

  expect(stop).not.toThrow();
});

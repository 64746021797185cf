import { createAudioPlayer } from 'expo-audio';
import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const ASSET = 1;
let player;

beforeEach(() => {
  player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  createAudioPlayer.mockReturnValue(player);
});

function emitFinish() {
  const [, listener] = player.addListener.mock.lastCall;
  listener({ didJustFinish: true });
}

it('plays a loop', () => {
  createDeviceAudio().playLoop(ASSET);

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

it('releases a one-shot player when it finishes', () => {
  createDeviceAudio().playOnce(ASSET);

  emitFinish();

  expect(player.release).toHaveBeenCalled();
});

it('keeps a looping player when an iteration finishes', () => {
  createDeviceAudio().playLoop(ASSET);

  emitFinish();

  expect(player.release).not.toHaveBeenCalled();
});

it('does not call a released player', () => {
  const { stop } = createDeviceAudio().playLoop(ASSET);
  stop();

  stop();

  expect(player.release).toHaveBeenCalledTimes(1);
});

import { requireNativeModule } from 'expo';
import { createDeviceSpeech } from './speech';

const { speak, stop } = requireNativeModule('ExpoSpeech');

it('speaks a sentence in the given language', () => {
  createDeviceSpeech().speakSentence('Atme ein.', 'de');

  expect(speak).toHaveBeenCalledWith(
    expect.any(String),
    'Atme ein.',
    expect.objectContaining({ language: 'de' }),
  );
});

it('stops the engine', () => {
  createDeviceSpeech().stop();

  expect(stop).toHaveBeenCalled();
});

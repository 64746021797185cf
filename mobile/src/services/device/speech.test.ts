import { speak, stop } from 'expo-speech';
import { createDeviceSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

it('speaks a sentence in the given language', () => {
  createDeviceSpeech().speakSentence('Atme ein.', 'de');

  expect(speak).toHaveBeenCalledWith('Atme ein.', expect.objectContaining({ language: 'de' }));
});

it('stops the engine', () => {
  createDeviceSpeech().stop();

  expect(stop).toHaveBeenCalled();
});

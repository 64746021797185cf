import mapValues from 'lodash/mapValues';
import { GUIDES } from '../../domain/meditation/guides';
import { MIN_STEP_SECONDS } from '../../domain/meditation/steps';
import { LANGUAGES } from '../../i18n/languages';
import { resources } from '../../i18n/resources.generated';

const SLOW_SPEECH_CHARACTERS_PER_SECOND = 9;
const MIN_SILENCE_SECONDS = 5;
const MAX_TEXT_LENGTH =
  (MIN_STEP_SECONDS - MIN_SILENCE_SECONDS) * SLOW_SPEECH_CHARACTERS_PER_SECOND;

function listStepIds({ steps }) {
  return Object.keys(steps);
}

describe.each(LANGUAGES)('%s', (language) => {
  const { guides } = resources[language].meditation;

  it('has one text for each step, in playback order', () => {
    expect(mapValues(guides, listStepIds)).toEqual(mapValues(GUIDES, listStepIds));
  });

  it('has no text that is too long for the shortest step', () => {
    const texts = Object.values(guides).flatMap(({ steps }) => Object.values(steps));

    expect(texts.filter((text) => text.length > MAX_TEXT_LENGTH)).toEqual([]);
  });
});

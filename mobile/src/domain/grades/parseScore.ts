import round from 'lodash/round';
import { parsePercentage } from '../text/parsePercentage';
import { MAX_SCORE } from './neededScore';

const FRACTION_PATTERN = /^(\d+(?:\.\d+)?)\s*\/\s*(\d+(?:\.\d+)?)$/;

/** Reads `71,5`, `71.5 %` or `43/60`. Returns `null` for anything but a score from 0 to 100. */
export function parseScore(text: string): number | null {
  const fraction = FRACTION_PATTERN.exec(text.trim().replace(/,/g, '.'));
  if (!fraction) return parsePercentage(text);
  const points = Number(fraction[1]);
  const maxPoints = Number(fraction[2]);
  return maxPoints > 0 && points <= maxPoints ? round((points * MAX_SCORE) / maxPoints, 2) : null;
}

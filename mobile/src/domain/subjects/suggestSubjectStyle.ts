import countBy from 'lodash/countBy';
import findKey from 'lodash/findKey';
import minBy from 'lodash/minBy';
import { TINT_NAMES } from '../../theme/tints';
import type { Subject } from '../records/records';
import { foldText } from '../text/foldText';

/** Word beginnings of subject names in the seven languages. The first match wins. */
const ICON_PATTERNS = {
  dumbbell:
    /\b(sport|pe\b|eps\b|wf\b|physical ed|educa\w+ (fisica|physique)|wychowanie fiz|deporte)/,
  flask: /\b(bio)?(chem|chimi|quimi)/,
  leaf: /\b(bio|svt\b|ecolog|botan|przyrod)/,
  sigma: /\b(math|matem|algebr|calcul|geometr|statist|statyst|estadist|estatist|analysis)/,
  atom: /\b(physi[ckq]|fisica|fizyk|astro)/,
  landmark: /\b(histo|geschichte|storia|politi|polity)/,
  globe: /\b(geo|erdkunde)/,
  code: /\b(comput|informat|program|software)/,
  palette: /\b(art[se]?\b|kunst|design|plastyk|sztuk|dibujo)/,
  music: /\b(musi|muzyk)/,
  scale: /\b(law|recht|jura|derecho|droit|diritto|prawo|direito)/,
  brain: /\b(psych|psico|philo|filo[sz]|ethi|etica|etyka|so[cz][ij]olog)/,
  chart: /\b(e[ck]onom|business|wirtschaft|[bv]wl\b|financ|accounting|marketing)/,
  stethoscope: /\b(medi[cz]|medyc|anatom|nursing|health)/,
  languages:
    /\b(spani|espa|spagn|hiszp|french|fran[cz]|german|alem|allemand|tedesc|niemiec|itali|latin|latein|englisch|ingles|anglais|angielsk|langu|lingu|lengua)/,
};

export type SubjectIconName = keyof typeof ICON_PATTERNS | 'book';

export function suggestSubjectIcon(name: string): SubjectIconName {
  const foldedName = foldText(name);
  return (findKey(ICON_PATTERNS, (pattern) => pattern.test(foldedName)) ??
    'book') as SubjectIconName;
}

/** Returns the first of the colors that `subjects` use least. */
export function suggestSubjectColor(subjects: Pick<Subject, 'color'>[]): string {
  const useCounts = countBy(subjects, 'color');
  return minBy(TINT_NAMES, (color) => useCounts[color] ?? 0) ?? 'gray';
}

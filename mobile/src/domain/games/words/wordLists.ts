import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pl } from './pl';
import { pt } from './pt';

export const WORD_LISTS = { en, de, es, fr, it, pl, pt };

import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES } from '../mobile/src/i18n/languages';
import { writeGeneratedFile } from './writeGeneratedFile';

const namespaces = readdirSync('mobile/src/i18n/locales/en')
  .map((fileName) => basename(fileName, '.json'))
  .sort();

const importLines = LANGUAGES.flatMap((language) =>
  namespaces.map(
    (namespace) =>
      `import ${language}_${namespace} from './locales/${language}/${namespace}.json';`,
  ),
);

const resourceLines = LANGUAGES.flatMap((language) => [
  `  ${language}: {`,
  ...namespaces.map((namespace) => `    ${namespace}: ${language}_${namespace},`),
  '  },',
]);

writeGeneratedFile(
  'mobile/src/i18n/resources.generated.ts',
  'generate:locales',
  [...importLines, '', 'export const resources = {', ...resourceLines, '};'].join('\n'),
);

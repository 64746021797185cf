import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHSPECS = ['*.generated.ts', '*/migrations/*', 'server/openapi.json'];

function readGeneratedFiles(): Map<string, string> {
  const filePaths = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...GENERATED_PATHSPECS],
    { encoding: 'utf8' },
  );
  return new Map(
    filePaths
      .trim()
      .split('\n')
      .map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', 'generate'], { stdio: ['ignore', 'ignore', 'inherit'] });

for (const [filePath, content] of readGeneratedFiles()) {
  if (previousFiles.get(filePath) !== content) {
    console.error(`${filePath} was out of date and has been regenerated`);
    process.exitCode = 1;
  }
}

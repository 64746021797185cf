import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const MAX_BYTECODE_BYTES = 7_500_000;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

execFileSync('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
  cwd: 'mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.dogear.example', ...process.env },
});

const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = join(OUTPUT_DIRECTORY, bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter(
    (source) => /(^|\/)dev\//.test(source) && !source.includes('node_modules'),
  );

  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  if (devSources.length > 0)
    throw new Error(`${platform} bundle contains ${devSources.join(', ')}`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`${platform} bundle is ${size} bytes, over ${MAX_BYTECODE_BYTES}`);
}

// Exports the iOS and Android release bundles and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleViolations, type Bundle } from './bundleRules';
import { EXPO_ENVIRONMENT } from './devTools';

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...exportArguments, ...platformArguments],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: 'https://lintel.example.com',
      },
    },
  );
}

function readBundle(platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    content: readFileSync(bundlePath),
    modulePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
  };
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const sizeMb = (bundle.content.length / 1e6).toFixed(1);
  console.log(`${platform}: ${bundle.modulePaths.length} modules, ${sizeMb} MB`);
  for (const violation of findBundleViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}

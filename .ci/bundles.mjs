// Exports the iOS and Android bundles, prints their sizes, and fails if either holds a stand-in or a stray font.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'dist/phone';
const NOT_SHIPPED = /^\/(dev|test|bench)\/|\.test\.tsx?$/;
const OUR_FONTS = ['Ionicons', 'Roboto_400Regular', 'Roboto_500Medium', 'Roboto_700Bold'];
// On Android expo-router imports this for its native tabs, whether or not they are used.
const FONTS = { ios: OUR_FONTS, android: [...OUR_FONTS, 'MaterialSymbols_400Regular'] };

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

function megabytes(files) {
  const bytes = files.reduce((sum, file) => sum + statSync(path.join(OUTPUT, file)).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

const expo = ['-r', './dev/offline.cjs', 'node_modules/expo/bin/cli'];
// Hermes's compiler is not built for every processor, and the source maps are the same without it.
const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'];
execFileSync(process.execPath, [...expo, 'export', ...options, '--dump-assetmap', '--output-dir', OUTPUT], {
  stdio: 'inherit',
});

const { fileMetadata } = readJson('metadata.json');
const fonts = Object.values(readJson('assetmap.json')).filter(({ type }) => type === 'ttf');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const sources = readJson(`${bundle}.map`).sources.map((source) => source.replaceAll('\\', '/'));
  assert(sources.includes('/index.ts'), `The ${platform} source map does not name files as expected.`);
  const standIns = sources.filter((source) => NOT_SHIPPED.test(source));
  assert.deepEqual(standIns, [], `The ${platform} bundle holds ${standIns.join(', ')}.`);

  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  const shipped = fonts.filter(({ hash }) => assetFiles.some((file) => file.endsWith(hash)));
  assert.deepEqual(new Set(shipped.map(({ name }) => name)), new Set(FONTS[platform]));
  console.log(
    `${platform}: ${megabytes([bundle])} of JavaScript from ${sources.length} files, none from dev/ or test/;`,
    `${megabytes(assetFiles)} in ${assetFiles.length} assets`,
  );
}

// Bundles the app for Android and iOS, which needs neither SDK, and checks that nothing of the web's got in.
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { installProject } = require('./lib/packages');
const { fail, ROOT, runTool } = require('./lib/run');

const OUTPUT = path.join(ROOT, 'build/phones');
const PLATFORMS = ['android', 'ios'];
const WEB_ONLY = /canvaskit|\.wasm$|\.woff2?$|@fontsource|noto-|\/public\/|\.web\.tsx?$|\/react-native-web\//i;

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));
const megabytes = (files) =>
  (files.reduce((sum, file) => sum + statSync(path.join(OUTPUT, file)).size, 0) / 1e6).toFixed(1);

installProject();
runTool(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT, '--source-maps', '--dump-assetmap'],
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ],
  // Unlike Gradle and Xcode, `expo export` would copy the web's public/ folder beside the bundles.
  { EXPO_PUBLIC_FOLDER: 'build/no-public-folder' },
);

const { fileMetadata } = readJson('metadata.json');
const inputs = [
  ...PLATFORMS.flatMap((platform) => readJson(`${fileMetadata[platform].bundle}.map`).sources),
  ...Object.values(readJson('assetmap.json')).flatMap((asset) => asset.files),
  ...readdirSync(OUTPUT, { recursive: true }),
].map((file) => file.replace(ROOT, '').replaceAll('\\', '/'));

if (!inputs.some((file) => file.includes('/app/_layout.tsx'))) fail('The source maps do not list the app.');
const strays = new Set(inputs.filter((file) => WEB_ONLY.test(file)));
if (strays.size > 0) fail(`These are for the web, yet a phone bundle has them:\n${[...strays].join('\n')}`);

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const assetFiles = assets.map((asset) => asset.path);
  console.log(`${platform}: ${megabytes([bundle])} MB of code, ${megabytes(assetFiles)} MB of assets`);
}

// Skia on the web knows no system fonts, so the web app carries its own fallbacks in public/fonts.
const { createHash } = require('node:crypto');
const { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');

const root = path.join(__dirname, '..');
const target = path.join(root, 'public/fonts');
const indexFile = path.join(target, 'index.json');
const installed = (...parts) => path.join(root, 'node_modules', ...parts);

// In order of preference. Each package also repeats Latin and other shared subsets, which are left out.
const SCRIPTS = `arabic hebrew armenian georgian bengali gujarati gurmukhi kannada malayalam oriya sinhala tamil telugu
  thaana thai lao khmer myanmar ethiopic adlam balinese canadian-aboriginal cham cherokee coptic hanifi-rohingya
  javanese limbu meetei-mayek mongolian new-tai-lue nko ol-chiki osage sundanese syriac tai-le tai-viet
  tifinagh vai`.split(/\s+/);
const PACKAGES = [
  { name: 'noto-sans', subsets: /./ },
  ...SCRIPTS.map((script) => ({ name: `noto-sans-${script}`, subsets: new RegExp(script) })),
  { name: 'noto-serif-tibetan', subsets: /tibetan/ },
  { name: 'noto-sans-math', subsets: /./ },
  { name: 'noto-sans-symbols', subsets: /symbols/ },
  { name: 'noto-sans-symbols-2', subsets: /symbols|math|braille/ },
  ...['sc', 'jp', 'kr'].map((region) => ({ name: `noto-sans-${region}`, subsets: /\d/ })),
];

/** Browsers keep a font for good, so its name changes with its contents. */
function writeFont(file, bytes) {
  const { name, ext } = path.parse(file);
  const written = `${name}-${createHash('sha256').update(bytes).digest('hex').slice(0, 8)}${ext}`;
  writeFileSync(path.join(target, written), bytes);
  return written;
}

function copyPackage({ name, subsets }) {
  const from = (file) => installed('@fontsource', name, file);
  copyFileSync(from('LICENSE'), path.join(target, `${name}-LICENSE.txt`));
  return Object.keys(JSON.parse(readFileSync(from('unicode.json'), 'utf8')))
    .filter((subset) => subsets.test(subset))
    .map((subset) => {
      const file = `${name}-${subset.replace(/[[\]]/g, '')}-400-normal.woff2`;
      return writeFont(file, readFileSync(from(`files/${file}`)));
    });
}

function withoutTable(font, tag) {
  const records = Array.from({ length: font.readUInt16BE(4) }, (_, i) => font.subarray(12 + 16 * i, 28 + 16 * i))
    .filter((record) => record.toString('latin1', 0, 4) !== tag)
    .map((record) => Buffer.from(record));
  const header = Buffer.from(font.subarray(0, 12));
  header.writeUInt16BE(records.length, 4);
  let offset = header.length + 16 * records.length;
  const tables = records.map((record) => {
    const start = record.readUInt32BE(8);
    const table = Buffer.alloc(Math.ceil(record.readUInt32BE(12) / 4) * 4);
    font.copy(table, 0, start);
    record.writeUInt32BE(offset, 8);
    offset += table.length;
    return table;
  });
  return Buffer.concat([header, ...records, ...tables]);
}

// One file, because a joined emoji needs all its parts in one font. Skia never reads the 20 MB SVG table.
function copyEmoji() {
  const from = (file) => installed('@expo-google-fonts/noto-color-emoji', file);
  copyFileSync(from('LICENSE_FONT'), path.join(target, 'noto-color-emoji-LICENSE.txt'));
  const whole = readFileSync(from('400Regular/NotoColorEmoji_400Regular.ttf'));
  return writeFont('noto-color-emoji.ttf', withoutTable(whole, 'SVG '));
}

function charactersIn(file) {
  const font = fontkit.openSync(path.join(target, file));
  return String.fromCodePoint(...font.characterSet.filter((code) => code > 0x7f && font.hasGlyphForCodePoint(code)));
}

/** Writes the fonts, their licences and an index of the characters in each, unless they are up to date. */
function copyFonts() {
  const changedAt = (file) => statSync(file).mtimeMs;
  const sources = [__filename, path.join(root, 'package-lock.json')];
  if (existsSync(indexFile) && sources.every((file) => changedAt(file) < changedAt(indexFile))) return;

  console.log('Preparing the fonts for the browser.');
  rmSync(target, { recursive: true, force: true });
  mkdirSync(target, { recursive: true });
  const files = [...PACKAGES.flatMap(copyPackage), copyEmoji()];
  writeFileSync(indexFile, JSON.stringify(Object.fromEntries(files.map((file) => [file, charactersIn(file)]))));
}

module.exports = { copyFonts };
if (require.main === module) copyFonts();

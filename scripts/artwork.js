// Draws the app's icons, splash mark and paper grain into assets/ and public/. Run it with `node scripts/artwork.js`.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { PNG } = require('pngjs');
const { light, dark } = require('../src/theme/palette.json');

const save = (name, bytes) => writeFileSync(path.join(__dirname, '..', name), bytes);

// The mark is a tilted page with one line of writing that runs off it as a loop of ink. Its square is 100 units wide.
const PAGE = [24, 18, 72, 82];
const RULES = 'M33 32H58M33 42H51';
const INK = 'M33 68C39 54 45 52 45 60S50 70 57 60C66 47 56 44 57 55C58 69 74 66 86 46';

function drawMark(kit, canvas, { page, rules, ink }) {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  const stroke = (svg, color, width) => {
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeJoin(kit.StrokeJoin.Round);
    paint.setStrokeWidth(width);
    paint.setBlendMode(color ? kit.BlendMode.SrcOver : kit.BlendMode.Clear);
    if (color) paint.setColor(kit.parseColorString(color));
    canvas.drawPath(kit.Path.MakeFromSVGString(svg), paint);
  };

  canvas.saveLayer();
  canvas.rotate(-6, 50, 50);
  canvas.translate(-2, 0);
  paint.setColor(kit.parseColorString(page));
  canvas.drawRRect(kit.RRectXY(PAGE, 7, 7), paint);
  stroke(RULES, rules, 2.6);
  stroke(INK, ink.offPage, 4.2);
  canvas.clipRRect(kit.RRectXY(PAGE, 7, 7), kit.ClipOp.Intersect, true);
  stroke(INK, ink.onPage, 4.2);
  canvas.restore();
}

function render(kit, { size, fill, ground, colors }) {
  const surface = kit.MakeSurface(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
  canvas.translate((size * (1 - fill)) / 2, (size * (1 - fill)) / 2);
  canvas.scale((size * fill) / 100, (size * fill) / 100);
  drawMark(kit, canvas, colors);
  const png = PNG.sync.read(Buffer.from(surface.makeImageSnapshot().encodeToBytes()));
  // The App Store refuses an icon with an alpha channel.
  return PNG.sync.write(png, { colorType: ground ? 2 : 6 });
}

function grain(size) {
  const png = new PNG({ width: size, height: size });
  let seed = 1;
  for (let offset = 0; offset < png.data.length; offset += 4) {
    seed = (seed * 48271) % 2147483647;
    png.data.set([150, 130, 100, seed % 10], offset);
  }
  return PNG.sync.write(png);
}

async function main() {
  const kit = await initCanvasKit();
  const onDark = {
    page: light.surface,
    rules: light.outlineVariant,
    ink: { onPage: light.primary, offPage: dark.primary },
  };
  const onLight = {
    page: dark.surfaceContainer,
    rules: dark.outline,
    ink: { onPage: dark.primary, offPage: light.primary },
  };
  const cutOut = { page: '#FFFFFF', rules: null, ink: { onPage: null, offPage: '#FFFFFF' } };
  const pictures = {
    'icon.png': { size: 1024, fill: 1, ground: dark.surfaceContainer, colors: onDark },
    'favicon.png': { size: 64, fill: 1.15, ground: dark.surfaceContainer, colors: onDark },
    'adaptive-icon.png': { size: 1024, fill: 0.66, colors: onDark },
    'monochrome-icon.png': { size: 1024, fill: 0.66, colors: cutOut },
    'splash-light.png': { size: 640, fill: 1, colors: onLight },
    'splash-dark.png': { size: 640, fill: 1, colors: onDark },
  };
  for (const [name, picture] of Object.entries(pictures)) save(`assets/images/${name}`, render(kit, picture));
  const webIcons = { 192: { size: 192 }, 512: { size: 512 }, maskable: { size: 512, fill: 0.8 } };
  for (const [name, picture] of Object.entries(webIcons))
    save(`public/icons/${name}.png`, render(kit, { ...pictures['icon.png'], ...picture }));
  save('assets/textures/grain.png', grain(128));
}

main();

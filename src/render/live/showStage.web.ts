import { BlendMode } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import { viewThrough } from '../paint/screen';
import { createCanvasLayer, PINNED, type CanvasLayer } from '../present/browser/canvasLayer';
import { recordCels, type Recording } from '../present/recording.web';
import { anchorOf } from '../present/sheet';
import { sheetsInView, type Stage } from './stage';
import { wetCels } from './wetInk';

type Scenery = { readonly root: HTMLElement; layers: Map<string, CanvasLayer> };

const sceneries = new WeakMap<object, Scenery>();

function sceneryOf(stage: Stage<Recording>, host: HTMLElement): Scenery {
  const known = sceneries.get(stage);
  if (known) return known;
  const scenery = { root: document.createElement('div'), layers: new Map() };
  scenery.root.style.cssText = PINNED;
  host.replaceChildren(scenery.root);
  sceneries.set(stage, scenery);
  return scenery;
}

/** The browser stacks and moves finished pixels itself, at a fraction of the cost of a WebGL frame. */
export function showStage(stage: Stage<Recording>, viewId: number): void {
  const host = document.getElementById(String(viewId));
  if (!host) return;
  const { screen } = stage;
  const scenery = sceneryOf(stage, host);
  const view = viewThrough(stage.router.camera, screen);
  host.style.backgroundColor = PAPER_COLORS[screen.paper];
  scenery.root.style.transform = `scale(${1 / screen.pixelRatio})`;

  const wet = stage.wet.map((ink) => ({ anchor: anchorOf(ink.view), recording: recordCels(wetCels(ink), ink.brush) }));
  const unused = scenery.layers;
  scenery.layers = new Map();
  [...sheetsInView(stage, view), ...wet].forEach((sheet, depth) => {
    const { laying } = sheet.recording;
    // A sheet takes over the canvases of the one most like it, which mostly hold its cels already.
    let key = `${laying.blend} ${laying.blend === BlendMode.Src ? sheet.anchor.scale : laying.alpha}`;
    while (scenery.layers.has(key)) key += '+';
    const layer = unused.get(key) ?? createCanvasLayer(laying);
    if (!unused.delete(key)) scenery.root.append(layer.element);
    scenery.layers.set(key, layer);
    layer.show(sheet, view, depth);
  });
  unused.forEach(({ element }) => element.remove());
}

import { useMemo } from 'react';
import type { Scene } from '@/engine';
import { centerOn, scaleToFit } from '@/export';
import { areaOf, boardDrawing } from '@/render/snapshot';
import type { Bounds, Paper } from '@/types';
import type { PictureSource } from './usePicture';

// In pixels. Most pictures are shown small; an area too large to be read at that size may fill the map.
const SMALL = { width: 320, height: 320 };
const LARGE = { width: 900, height: 900 };
const DETAIL_SCALE = 0.3;

function picturesOf(scene: Scene, paper: Paper) {
  const sources = new WeakMap<Bounds, PictureSource>();

  function draw(box: Bounds) {
    const scale = Math.max(scaleToFit(box, SMALL), Math.min(DETAIL_SCALE, scaleToFit(box, LARGE)));
    const pixels = (units: number) => Math.max(1, Math.ceil(units * scale));
    const size = { width: pixels(box.maxX - box.minX), height: pixels(box.maxY - box.minY) };
    const framing = { ...centerOn(box, scale, size), isOverview: true };
    return boardDrawing(scene.query(areaOf(framing)), framing, paper);
  }

  return function pictureOf(box: Bounds): PictureSource {
    const source = sources.get(box) ?? { paper, draw: () => draw(box) };
    sources.set(box, source);
    return source;
  };
}

/** Gives the picture of any box on an open board: the same one each time it is asked for the same box. */
export function useBoardPictures(scene: Scene, paper: Paper) {
  return useMemo(() => picturesOf(scene, paper), [scene, paper]);
}

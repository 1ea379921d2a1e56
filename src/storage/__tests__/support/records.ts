import { packPoints } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';
import { blankBoard } from '@/model/boards';
import type { Board, Folder, NoteDraft, RichBlock } from '@/types';

const DATES = { createdAt: 1000, updatedAt: 1000 };
const INK = { z: 0, color: '#26201AFF', width: 2, createdAt: 1000 };

export const block = (text: string, fields = {}): RichBlock => ({
  type: 'paragraph',
  checked: false,
  spans: [{ text, bold: false, italic: false, underline: false }],
  ...fields,
});

export const folder = (id: string, fields = {}): Folder => ({ id, name: id, sortIndex: 0, ...DATES, ...fields });

export const note = (id: string, fields = {}): NoteDraft => ({
  ...{ id, title: id, folderId: null, pinned: false, pinnedAt: null, body: [block(`About ${id}`)] },
  ...DATES,
  ...fields,
});

export const board = (id: string, fields = {}): Board => ({
  ...blankBoard(id, id, DATES.createdAt),
  ...fields,
});

export const stroke = (id: string, points = [0, 0, 5, 5.25], fields = {}) =>
  makeItem({ id, ...INK, kind: 'stroke', tool: 'pen', points: packPoints(points), pressures: null, ...fields });

export const label = (id: string, text: string) =>
  makeItem({ id, ...INK, kind: 'text', x: 0, y: 0, w: 80, h: 28, text, fontSize: 20 });

export const shape = (id: string, kind: string, fields = {}) =>
  makeItem({ id, ...INK, kind, x: 0, y: 0, w: 120, h: 60, ...fields });

export const labelled = (text: string) => ({ label: { text, fontSize: 20, w: 60, h: 28 } });

export const endOn = (id: string) => ({ id, across: 0.5, down: 0.5 });

export const strokes = (count: number) =>
  Array.from({ length: count }, (_, z) => stroke(`s${z}`, [z, 0, z + 3.5, 4, z + 9, -2.25], { z }));

export const adding = (...put) => ({ put: put.flat(), removedIds: [] });

export const removing = (...removedIds) => ({ put: [], removedIds: removedIds.flat() });

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

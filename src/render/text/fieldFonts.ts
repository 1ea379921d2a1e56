import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { fallbacks } from './fallbacks';
import { covers, splitByFamilies } from './families';

/** What a text field calls the two faces that boards are painted in. */
export type FieldFaces = { readonly hand: string; readonly sans: string };

export type FieldRun = { text: string; readonly fontFamily: string };

/**
 * Cuts a text so that a field shows each part in the painter's font. A phone's field takes one family for each part,
 * and goes from there straight to the system's fonts.
 */
export function fieldRuns(text: string, { hand, sans }: FieldFaces): FieldRun[] {
  const runs: FieldRun[] = [];
  // Each distinct character is looked up once, since a look-up is a call into Skia.
  const faces: Partial<Record<string, string>> = {};
  const faceOf = (character: string) =>
    (faces[character] ??= !covers('hand', character.normalize()) && covers('sans', character) ? sans : hand);
  for (const piece of splitByFamilies('hand', text, [])) {
    const installed = piece.families.find((family) => fallbacks.installed.includes(family));
    for (const { segment } of graphemeSegments(piece.text)) {
      const fontFamily = installed ?? faceOf(segment);
      const last = runs.at(-1);
      if (last?.fontFamily === fontFamily) last.text += segment;
      else runs.push({ text: segment, fontFamily });
    }
  }
  return runs.length > 0 ? runs : [{ text, fontFamily: hand }];
}

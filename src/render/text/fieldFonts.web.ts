import { cssSourceOf } from './fallbacks.web';
import { borrowedFamilies } from './families';
import type { FieldFaces, FieldRun } from './fieldFonts';

const GREEK = { unicodeRange: 'U+370-3FF, U+1F00-1FFF' };
const isGreek = (file: string) => file.includes('-greek-');

const declared = new Set<string>();

function declare(file: string): string {
  const family = file.replaceAll('.', '-');
  const descriptors: FontFaceDescriptors = { display: 'swap', ...(isGreek(file) && GREEK) };
  if (!declared.has(file)) document.fonts.add(new FontFace(family, cssSourceOf(file), descriptors));
  declared.add(file);
  return family;
}

/** A browser's field takes the painter's whole list. Greek leads it, since the painter passes over our own Greek. */
export function fieldRuns(text: string, { hand, sans }: FieldFaces): FieldRun[] {
  const borrowed = borrowedFamilies(text);
  return [
    { text, fontFamily: [...borrowed.filter(isGreek).map(declare), hand, sans, ...borrowed.map(declare)].join() },
  ];
}

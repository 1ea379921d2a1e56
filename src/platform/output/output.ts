import { Directory, File, Paths } from 'expo-file-system';
import { deliver } from './deliver';
import { printToFile } from './printToFile';
import type { FileName, Output, StagedFile } from './types';

const STAGING_FOLDER = 'Exports';
const PRINT_FOLDER = 'Print';

let stagedCount = 0;

/** The recipient sees the file's name, so each file has a folder of its own and keeps its name as it is. */
async function stage(name: FileName, fill: (file: File) => Promise<void>): Promise<StagedFile> {
  stagedCount += 1;
  const folder = new Directory(Paths.cache, STAGING_FOLDER, `${Date.now()}-${stagedCount}`);
  folder.create({ intermediates: true });
  const file = new File(folder, `${name.name}.${name.type}`);
  try {
    await fill(file);
  } catch (error) {
    folder.delete();
    throw error;
  }
  return { deliver: (destination) => deliver(file, name, destination) };
}

export const output: Output = {
  destinationsFor: () => ['share', 'save'],

  stageFile: (name, chunks) =>
    stage(name, async (file) => {
      file.create();
      for await (const chunk of chunks) await file.write(chunk, { append: true });
    }),

  stagePdf: (name, html, margin) =>
    stage({ name, type: 'pdf' }, async (file) => (await printToFile(html, margin)).move(file)),

  clearStaged() {
    for (const name of [STAGING_FOLDER, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

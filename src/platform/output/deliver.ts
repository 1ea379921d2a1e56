import { FileMode, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES } from './fileTypes';
import { pickFolder } from './pickFolder';
import type { Delivery, Destination, FileName } from './types';

const COPY_CHUNK_BYTES = 1 << 20;

async function copyContents(source: File, target: File) {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = target.open(FileMode.WriteOnly);
    try {
      for (let left = source.size; left > 0; left -= COPY_CHUNK_BYTES) {
        await writer.writeBytes(await reader.readBytes(Math.min(left, COPY_CHUNK_BYTES)));
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

async function saveToFolder(file: File, { name, type }: FileName): Promise<Delivery> {
  const folder = await pickFolder();
  if (!folder) return 'dismissed';
  // File.copy refuses a name that is taken, whereas the folder's provider numbers a new file by itself.
  const target = folder.createFile(`${name}.${type}`, FILE_TYPES[type].mimeType);
  try {
    await copyContents(file, target);
  } catch (error) {
    target.delete();
    throw error;
  }
  return 'saved';
}

/** iOS saves to Files from its share sheet. With no anchor, an iPad opens the sheet at the bottom centre. */
export async function deliver(file: File, name: FileName, destination: Destination): Promise<Delivery> {
  if (destination === 'save' && Platform.OS === 'android') return saveToFolder(file, name);
  await shareAsync(file.uri, { ...FILE_TYPES[name.type], dialogTitle: name.name });
  return 'handed-over';
}

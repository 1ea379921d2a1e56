import { Directory, File, Paths } from 'expo-file-system';
import type { ThumbnailStore } from './types';

// The cache stays out of cloud backups, and whatever the system purges is drawn again.
const folderNamed = (...name: string[]) => new Directory(Paths.cache, 'Thumbnails', ...name);

export const thumbnailStore: ThumbnailStore = {
  async locate(folder, name) {
    const file = new File(folderNamed(folder), name);
    return file.exists ? file.uri : null;
  },

  async replace(folder, name, png) {
    await thumbnailStore.remove(folder);
    folderNamed(folder).create({ intermediates: true });
    await new File(folderNamed(folder), name).write(png);
  },

  async remove(name) {
    const folder = folderNamed(name);
    if (folder.exists) folder.delete();
  },

  async folders() {
    const all = folderNamed();
    return all.exists ? all.list().map((folder) => folder.name) : [];
  },

  async bytesUsed() {
    const all = folderNamed();
    return all.exists ? (all.size ?? 0) : 0;
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';

const LAST_FOLDER_KEY = 'lastSaveFolder';

/** Left to itself, Android's picker starts in Downloads or at the root, and lets no app have either. */
const DOCUMENTS = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

/** The picker answers with a tree's address, but starts only at a document's. */
const asDocument = (tree: string) => tree.replace(/\/tree\/([^/]+)\/?$/, '/document/$1');

/** Android's folder picker, opened where the last file was saved. Null when it is cancelled. */
export async function pickFolder() {
  const start = await AsyncStorage.getItem(LAST_FOLDER_KEY).catch(() => null);
  try {
    const folder = await Directory.pickDirectoryAsync(start ?? DOCUMENTS);
    AsyncStorage.setItem(LAST_FOLDER_KEY, asDocument(folder.uri)).catch(() => {});
    return folder;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

import path from 'node:path';

const nativeSide = (library, file) => require(path.join(path.dirname(require.resolve(library)), file)).default;

// The libraries' own JavaScript runs in tests; these are the stand-ins that jest-expo puts behind it.
export const printer = nativeSide('expo-print', 'ExponentPrint');
export const sharing = nativeSide('expo-sharing', 'SharingNativeModule');
export const fileSystem = nativeSide('expo-file-system', 'ExpoFileSystem');

export const codedError = (code) => Object.assign(new Error(code), { code });

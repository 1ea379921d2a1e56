import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser needs anything here. */
export function useFlingGuard(_view: RefObject<ComponentRef<typeof View> | null>): void {}

import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';
import type { FrameLoopRef } from '@/session';

/** Only a browser needs anything here. */
export function useBrowserSurface(_view: RefObject<ComponentRef<typeof View> | null>, _loop: FrameLoopRef): void {}

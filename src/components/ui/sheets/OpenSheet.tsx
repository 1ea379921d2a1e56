import SlidingSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';
import { SectionHeading } from '../layout/SectionHeading';
import { useBackClose } from './useBackClose';

const SLIDE = { duration: 220 };
const WIDEST = 520;

type OpenSheetProps = { open: boolean; title: string; onClose: () => void; onGone: () => void; children: ReactNode };

export function OpenSheet({ open, title, onClose, onGone, children }: OpenSheetProps) {
  const sheet = useRef<SlidingSheet>(null);
  const { colors } = usePalette();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dimming = useAnimatedStyle(() => ({ opacity: withTiming(open ? 0.45 : 0, SLIDE) }));
  useBackClose(open, onClose);

  // On a timer, since a sheet that is closed before it has opened never reports closing.
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (open) return;
    const leaving = sheet.current;
    leaving?.close();
    const timer = setTimeout(() => leave(), SLIDE.duration + 40);
    return () => {
      clearTimeout(timer);
      leaving?.snapToIndex(0);
    };
  }, [open]);

  return (
    <Portal>
      <View accessibilityViewIsModal pointerEvents={open ? 'auto' : 'none'} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, dimming]} />
        <Pressable role="button" aria-label="Close" onPress={onClose} style={StyleSheet.absoluteFill} />
        <SlidingSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          animationConfigs={SLIDE}
          topInset={insets.top}
          maxDynamicContentSize={height - insets.top - 48}
          style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
          backgroundStyle={{
            backgroundColor: colors.surfaceContainerLow,
            borderRadius: 0,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
          }}
          handleIndicatorStyle={{ backgroundColor: colors.outline, width: 36 }}
          onClose={() => open && onClose()}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-label={title} className="-mt-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
              <SectionHeading title={title} />
              {children}
            </View>
          </BottomSheetScrollView>
        </SlidingSheet>
      </View>
    </Portal>
  );
}

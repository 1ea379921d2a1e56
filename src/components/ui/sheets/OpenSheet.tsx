import SlidingSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionHeading } from '../layout/SectionHeading';
import { useIsWindowShort } from '../layout/useIsWindowShort';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';
import { SheetHandle } from './SheetHandle';
import { SheetPaper } from './SheetPaper';

const SLIDE = { duration: 220 };
const ROOM = { upright: { widest: 520, headroom: 48 }, sideways: { widest: 680, headroom: 16 } };

type OpenSheetProps = { open: boolean; title: string; onClose: () => void; onGone: () => void; children: ReactNode };

export function OpenSheet({ open, title, onClose, onGone, children }: OpenSheetProps) {
  const sheet = useRef<SlidingSheet>(null);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { widest, headroom } = ROOM[useIsWindowShort() ? 'sideways' : 'upright'];

  // The slide reports its end to the callback it began with, perhaps after this sheet has closed or gone.
  const onSwipedAway = useRef<(() => void) | null>(null);
  useEffect(() => {
    onSwipedAway.current = open ? onClose : null;
    return () => void (onSwipedAway.current = null);
  }, [open, onClose]);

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
    <ModalLayer isActive={open} onClose={onClose}>
      <Backdrop isDimmed={open} onPress={onClose} />
      {/* A browser would scroll the sheet's frame to reach a control that is still sliding in, and leave it so. */}
      <View pointerEvents="box-none" className="flex-1 web:[&>*]:!overflow-clip">
        <SlidingSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          animationConfigs={SLIDE}
          topInset={insets.top}
          maxDynamicContentSize={height - insets.top - headroom}
          style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - widest) / 2) }}
          backgroundComponent={SheetPaper}
          handleComponent={SheetHandle}
          onClose={() => onSwipedAway.current?.()}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View role="dialog" aria-label={title} className="px-5" style={{ paddingBottom: insets.bottom + 20 }}>
              <SectionHeading title={title} />
              {children}
            </View>
          </BottomSheetScrollView>
        </SlidingSheet>
      </View>
    </ModalLayer>
  );
}

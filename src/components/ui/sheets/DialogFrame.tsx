import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Panel } from '../cards/Panel';
import { AppText } from '../primitives/AppText';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

type DialogFrameProps = {
  title: string;
  /** For typed text or running work, which a stray tap outside should not throw away. */
  holdsWork: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function DialogFrame({ title, holdsWork, onClose, children }: DialogFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <ModalLayer onClose={onClose}>
      <Backdrop isDimmed onPress={holdsWork ? undefined : onClose} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, paddingTop: top }}>
        <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6 py-2">
          <Appear style={{ width: '100%', maxWidth: 400, flexShrink: 1 }}>
            <Panel role="dialog" aria-label={title} className="shrink">
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-3 pt-5">
                <AppText variant="heading" role="heading" numberOfLines={3}>
                  {title}
                </AppText>
                {children}
              </ScrollView>
            </Panel>
          </Appear>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

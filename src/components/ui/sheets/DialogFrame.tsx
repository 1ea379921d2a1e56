import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Panel } from '../cards/Panel';
import { AppText } from '../primitives/AppText';
import { Appear } from './Appear';
import { Overlay } from './Overlay';

type DialogFrameProps = { title: string; onClose: () => void; children: ReactNode };

export function DialogFrame({ title, onClose, children }: DialogFrameProps) {
  return (
    <Overlay isDimmed onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6">
          <Appear style={{ width: '100%', maxWidth: 400 }}>
            <Panel role="dialog" aria-label={title} className="gap-3 px-5 pb-3 pt-5">
              <AppText variant="heading" role="heading" numberOfLines={3}>
                {title}
              </AppText>
              {children}
            </Panel>
          </Appear>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

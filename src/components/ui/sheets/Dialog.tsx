import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { Button, type ButtonKind } from '../primitives/Button';
import { DialogFrame } from './DialogFrame';

type DialogProps = {
  open: boolean;
  title: string;
  message?: string;
  actions: readonly { label: string; onPress: () => void; kind?: ButtonKind }[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

export function Dialog({ open, title, message, actions, closeLabel = 'Cancel', onClose, children }: DialogProps) {
  if (!open) return null;
  return (
    <DialogFrame title={title} holdsWork={Boolean(children)} onClose={onClose}>
      {message && (
        <AppText variant="detail" tone="onSurfaceVariant">
          {message}
        </AppText>
      )}
      {children}
      <View className={actions.length > 1 ? 'flex-col-reverse items-end' : 'flex-row flex-wrap justify-end'}>
        <Button label={closeLabel} kind="text" onPress={onClose} />
        {actions.map(({ label, kind = 'text', onPress }) => (
          <Button
            key={label}
            label={label}
            kind={kind}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </DialogFrame>
  );
}

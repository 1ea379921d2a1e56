import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

type ToastAction = { label: string; onPress: () => void };
type ToastMessage = { text: string; action?: ToastAction };

const ToastContext = createContext<(text: string, action?: ToastAction) => () => void>(() => () => {});
const WithdrawalContext = createContext(() => {});

type ToastProviderProps = { children: ReactNode; renderToast: (message: ToastMessage) => ReactNode };

export function ToastProvider({ children, renderToast }: ToastProviderProps) {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  const show = useCallback((text: string, action?: ToastAction) => {
    const withdraw = () => setMessage((shown) => (shown === next ? null : shown));
    function onPress() {
      withdraw();
      action?.onPress();
    }
    const next: ToastMessage = { text, action: action && { label: action.label, onPress } };
    setMessage(next);
    return withdraw;
  }, []);

  const withdrawAction = useCallback(() => setMessage((shown) => (shown?.action ? null : shown)), []);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS[message.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={show}>
      <WithdrawalContext value={withdrawAction}>{children}</WithdrawalContext>
      {message && renderToast(message)}
    </ToastContext>
  );
}

/** A call returns a function that withdraws its toast, for an action that has lost its meaning. */
export function useToast() {
  return use(ToastContext);
}

/** For opening another screen, where a toast's Undo would be taken for the screen's own. */
export function useToastActionWithdrawal() {
  return use(WithdrawalContext);
}

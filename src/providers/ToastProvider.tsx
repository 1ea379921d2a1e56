import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';

const SHOWN_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => {});

type ToastProviderProps = { children: ReactNode; renderToast: (message: string) => ReactNode };

export function ToastProvider({ children, renderToast }: ToastProviderProps) {
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && renderToast(toast.message)}
    </ToastContext>
  );
}

export function useToast() {
  return use(ToastContext);
}

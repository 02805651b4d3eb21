import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playErrorHaptic } from '@/src/shared/lib/haptics';

import { useHasOpenSheet } from './overlay-stack';
import { Toast, type ToastOptions } from './Toast';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;

type ShowToast = (message: string, options?: ToastOptions) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastElementContext = createContext<ReactNode>(null);

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<(ToastOptions & { message: string }) | null>(null);
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => {
    if (!content) return;
    const timeoutMs =
      content.action || content.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setContent(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [content]);

  const showToast: ShowToast = (message, options) => {
    if (options?.tone === 'error') playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(message);
    setContent({ message, ...options });
  };

  const toast = content && <Toast {...content} onDismiss={() => setContent(null)} />;

  return (
    <ShowToastContext value={showToast}>
      <ToastElementContext value={toast}>{children}</ToastElementContext>
      {!hasOpenSheet && toast}
    </ShowToastContext>
  );
}

/** Renders the current toast inside a sheet. */
export function ToastOutlet() {
  return use(ToastElementContext);
}

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

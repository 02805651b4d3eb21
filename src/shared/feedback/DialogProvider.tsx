import { createContext, use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Dialog, type DialogOptions } from './Dialog';
import { useHasOpenSheet } from './overlay-stack';

type Confirm = (options: DialogOptions) => Promise<boolean>;

interface DialogRequest {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);
const CancelDialogsContext = createContext<() => void>(() => {});
const DialogElementContext = createContext<ReactNode>(null);

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const hasOpenSheet = useHasOpenSheet();
  const [currentRequest] = requests;

  const confirm: Confirm = (options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }]));
  };

  function cancelDialogs(): void {
    setRequests([]);
    requests.forEach((request) => request.resolve(false));
  }

  const dialog = currentRequest && (
    <Dialog
      {...currentRequest.options}
      onClose={(isConfirmed) => {
        setRequests((queue) => queue.filter((request) => request !== currentRequest));
        currentRequest.resolve(isConfirmed);
      }}
    />
  );

  return (
    <ConfirmContext value={confirm}>
      <CancelDialogsContext value={cancelDialogs}>
        <DialogElementContext value={dialog}>{children}</DialogElementContext>
      </CancelDialogsContext>
      {!hasOpenSheet && dialog}
    </ConfirmContext>
  );
}

/** Renders the current dialog inside a sheet. */
export function DialogOutlet() {
  return use(DialogElementContext);
}

/** Returns a function that closes every open and queued dialog as not confirmed. */
export function useCancelDialogs(): () => void {
  return use(CancelDialogsContext);
}

/** Returns a function that opens a dialog and resolves to whether it was confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a DialogProvider ancestor.');
  return confirm;
}

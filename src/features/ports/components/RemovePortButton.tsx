import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';

import { useDeletePort } from '../hooks/usePortMutations';

export function RemovePortButton({ port }: { port: Port }): ReactElement {
  const deletion = useDeletePort(port.id);
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const runWhenFocused = useRunWhenFocused();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this request?',
      message: `${formatPhoneNumber(port.e164)} stays with ${port.carrier}. If you’ve subscribed, you can use the subscription for another number or cancel it in your store account.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: () => {
        runWhenFocused(() => router.dismissTo('/numbers'));
        showToast('Request removed');
      },
      onError: showErrorToast,
    });
  }

  return (
    <Button
      variant="destructiveTonal"
      icon="trash-can-outline"
      label="Remove request"
      loading={deletion.isPending}
      onPress={confirmRemoval}
    />
  );
}

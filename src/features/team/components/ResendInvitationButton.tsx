import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { resendInvitation } from '@/src/api/members';
import type { Member } from '@/src/api/types';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { Button } from '@/src/shared/ui/Button';

export function ResendInvitationButton({ member }: { member: Member }): ReactElement {
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const resend = useMutation({
    mutationFn: () => resendInvitation(member.id),
    onSuccess: () => showToast(`Invitation sent to ${member.email}`),
    onError: showErrorToast,
  });
  return (
    <Button
      label="Resend"
      aria-label={`Resend invitation to ${member.displayName}`}
      variant="text"
      size="small"
      loading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

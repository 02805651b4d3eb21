import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/api/errors';
import { resendInvitation } from '@/src/api/members';
import type { Member } from '@/src/api/types';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { Button } from '@/src/shared/ui/Button';

export function ResendInvitationButton({ member }: { member: Member }): ReactElement {
  const showToast = useToast();
  const resend = useMutation({
    mutationFn: () => resendInvitation(member.id),
    onSuccess: () => showToast(`Invitation sent to ${member.email}`),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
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

import type { ReactElement } from 'react';

import { useOpenConversation } from '@/src/features/inbox/hooks/useOpenConversation';
import { ActionSheet } from '@/src/shared/feedback/ActionSheet';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

interface PhoneLinkSheetProps {
  phoneNumber: string;
  numberId: string;
  lineLabel: string;
  /** False for a business number that was released or is still being ported. */
  isLineInService: boolean;
  onCall: (phoneNumber: string) => void;
  visible: boolean;
  onClose: () => void;
}

/** A `tel:` link would call from the member's personal number. */
export function PhoneLinkSheet({
  phoneNumber,
  numberId,
  lineLabel,
  isLineInService,
  onCall,
  ...sheetProps
}: PhoneLinkSheetProps): ReactElement {
  const openConversation = useOpenConversation();
  const copyPhoneNumber = useCopyPhoneNumber();
  return (
    <ActionSheet
      {...sheetProps}
      title={formatPhoneNumber(phoneNumber)}
      actions={[
        {
          label: `Call from ${lineLabel}`,
          icon: 'phone-outline',
          isHidden: !isLineInService,
          onPress: () => onCall(phoneNumber),
        },
        {
          label: `Text from ${lineLabel}`,
          icon: 'message-text-outline',
          isHidden: !isLineInService,
          onPress: () => openConversation({ to: phoneNumber, numberId }),
        },
        { label: 'Copy number', icon: 'content-copy', onPress: () => copyPhoneNumber(phoneNumber) },
      ]}
    />
  );
}

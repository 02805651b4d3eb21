import type { ReactElement } from 'react';

import type { Invoice } from '@/src/api/billing';
import { Banner } from '@/src/shared/feedback/Banner';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { useCopyText } from '@/src/shared/hooks/useCopyText';
import { formatTime } from '@/src/shared/lib/date-time';
import { FactRow } from '@/src/shared/ui/FactRow';
import { Icon } from '@/src/shared/ui/Icon';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { formatBillingDate } from '../lib/billing-date';
import { describeItem, formatAmount, INVOICE_BADGES } from '../lib/invoice-text';

interface InvoiceSheetProps {
  invoice: Invoice;
  visible: boolean;
  onClose: () => void;
}

export function InvoiceSheet({ invoice, ...sheetProps }: InvoiceSheetProps): ReactElement {
  const { state, createdAt, failureReason, providerRef } = invoice;
  const copyText = useCopyText('Reference');
  return (
    <Sheet
      {...sheetProps}
      title="Invoice"
      subtitle={`${formatBillingDate(createdAt)} at ${formatTime(createdAt)}`}
    >
      {state === 'failed' && (
        <Banner tone="error" message={failureReason || 'The store couldn’t take this payment.'} />
      )}
      {state === 'pending' && (
        <Banner tone="primary" message="The store is still processing this payment." />
      )}
      <ListGroup
        hint={state === 'paid' ? 'Your store emails the receipt, with any tax.' : undefined}
      >
        <FactRow label="Amount" value={formatAmount(invoice)} />
        <FactRow label="Status" value={INVOICE_BADGES[state].label} />
        <FactRow label="For" value={describeItem(invoice)} />
        <ListRow
          aria-label="Copy store reference"
          title="Store reference"
          titleColor="textSecondary"
          titleWeight="medium"
          subtitle={providerRef}
          numberOfLines={1}
          trailing={<Icon name="content-copy" size={20} color="textSecondary" />}
          onPress={() => copyText(providerRef)}
        />
      </ListGroup>
    </Sheet>
  );
}

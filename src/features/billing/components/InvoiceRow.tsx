import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '@/src/api/billing';
import { Badge } from '@/src/shared/ui/Badge';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { formatBillingDate } from '../lib/billing-date';
import { describeItem, formatAmount, INVOICE_BADGES } from '../lib/invoice-text';

interface InvoiceRowProps {
  invoice: Invoice;
  onPress: () => void;
}

export function InvoiceRow({ invoice, onPress }: InvoiceRowProps): ReactElement {
  return (
    <ListRow
      title={formatBillingDate(invoice.createdAt)}
      subtitle={describeItem(invoice)}
      trailing={
        <View style={styles.amount}>
          <Text weight="bold" tabular>
            {formatAmount(invoice)}
          </Text>
          <Badge {...INVOICE_BADGES[invoice.state]} />
        </View>
      }
      chevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end', gap: spacing.xxs, paddingVertical: spacing.sm },
});

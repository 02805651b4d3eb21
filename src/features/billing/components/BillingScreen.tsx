import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestStoreCheck } from '@/src/api/billing';
import { QueryContent } from '@/src/shared/components/QueryContent';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ListSkeleton } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';
import { spacing } from '@/src/theme';

import { useInvoices } from '../hooks/useInvoices';
import { useSubscriptions } from '../hooks/useSubscriptions';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceSheet } from './InvoiceSheet';
import { SubscriptionOverview } from './SubscriptionOverview';

const SKELETON = <ListSkeleton rowCount={3} avatar={false} />;

function checkStore(): void {
  // A failure needs no message, because the server also checks on a schedule.
  requestStoreCheck().catch(() => {});
}

export function BillingScreen(): ReactElement {
  const subscriptionsQuery = useSubscriptions();
  const invoicesQuery = useInvoices();
  const subscriptions = subscriptionsQuery.data;
  const invoices = invoicesQuery.data ?? [];
  // A closed sheet keeps its invoice for its exit animation.
  const [sheet, setSheet] = useState<{ invoiceId?: string; isOpen: boolean }>({ isOpen: false });
  const sheetInvoice = invoices.find(({ id }) => id === sheet.invoiceId);

  useEffect(checkStore, []);

  function refetchAll(): ReturnType<typeof invoicesQuery.refetch> {
    checkStore();
    void subscriptionsQuery.refetch();
    return invoicesQuery.refetch();
  }

  if (!subscriptions || (subscriptions.length === 0 && invoices.length === 0)) {
    return (
      <Screen title="Billing">
        <QueryContent query={subscriptionsQuery} skeleton={SKELETON}>
          {() => (
            <QueryContent query={invoicesQuery} skeleton={SKELETON}>
              {() => <NoBillingState />}
            </QueryContent>
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen title="Billing" scroll={false}>
      <SectionedList
        rows={invoices}
        query={{ ...invoicesQuery, refetch: refetchAll }}
        nextPageName="older invoices"
        getSectionLabel={() => 'Invoices'}
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => setSheet({ invoiceId: invoice.id, isOpen: true })}
          />
        )}
        ListHeaderComponent={<SubscriptionOverview subscriptions={subscriptions} />}
        ListEmptyComponent={
          <View style={styles.invoicePlaceholder}>
            <QueryContent query={invoicesQuery} skeleton={SKELETON}>
              {() => null}
            </QueryContent>
          </View>
        }
      />
      {sheetInvoice && (
        <InvoiceSheet
          invoice={sheetInvoice}
          visible={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}

function NoBillingState(): ReactElement {
  return (
    <EmptyState
      icon="credit-card-outline"
      title="Nothing to pay yet"
      message="Each business number is a monthly subscription. Its renewals and invoices will show here."
      action={{ label: 'Add a number', onPress: () => router.push('/numbers') }}
    />
  );
}

const styles = StyleSheet.create({ invoicePlaceholder: { paddingTop: spacing.lg } });

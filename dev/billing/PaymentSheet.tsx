import { yupResolver } from '@hookform/resolvers/yup';
import { addYears, format } from 'date-fns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { Button } from '@/src/shared/ui/Button';
import { Chip } from '@/src/shared/ui/Chip';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { usePaymentSheetStore } from './billing-service';
import { cardSchema, getCardOutcome, TEST_CARD_NUMBERS, type CardOutcome } from './card';

/** Inserts the slash, which a number pad lacks, once a third digit is typed. */
function formatExpiry(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2');
}

/** The card form that `fakeBillingService` presents in place of a store's payment sheet. */
export function PaymentSheet(): ReactElement {
  const closeSheet = usePaymentSheetStore((state) => state.closeSheet);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(cardSchema),
    defaultValues: { cardNumber: '', expiry: '', cvc: '' },
  });

  function fillTestCard(outcome: CardOutcome): void {
    const expiry = format(addYears(new Date(), 3), 'MM/yy');
    reset({ cardNumber: TEST_CARD_NUMBERS[outcome], expiry, cvc: '123' });
  }

  const submitCard = handleSubmit(({ cardNumber }) => closeSheet?.(getCardOutcome(cardNumber)));

  return (
    <Sheet
      visible={closeSheet !== null}
      onClose={() => closeSheet?.(null)}
      title="Pay with a test card"
      subtitle="No money is charged."
      footer={<Button label="Pay" icon="lock-outline" onPress={submitCard} />}
    >
      <FormTextField
        control={control}
        name="cardNumber"
        label="Card number"
        icon="credit-card-outline"
        placeholder="0000 0000 0000 0000"
        inputMode="numeric"
      />
      <View style={styles.fieldRow}>
        <FormTextField
          control={control}
          name="expiry"
          label="Expiry"
          placeholder="MM/YY"
          inputMode="numeric"
          formatText={formatExpiry}
          containerStyle={styles.field}
        />
        <FormTextField
          control={control}
          name="cvc"
          label="CVC"
          placeholder="123"
          inputMode="numeric"
          containerStyle={styles.field}
        />
      </View>
      <Section label="Fill in a test card">
        <View style={styles.testCards}>
          <Chip
            role="button"
            icon="check-circle-outline"
            label="Approved card"
            onPress={() => fillTestCard('approve')}
          />
          <Chip
            role="button"
            icon="close-circle-outline"
            label="Declined card"
            onPress={() => fillTestCard('decline')}
          />
          <Chip
            role="button"
            icon="clock-outline"
            label="Slow card"
            onPress={() => fillTestCard('pending')}
          />
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  testCards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

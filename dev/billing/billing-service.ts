import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { API_URL } from '@/src/api/client';
import { BillingError, type BillingService, type UnverifiedReceipt } from '@/src/services';

import type { CardOutcome } from './card';

const RECEIPTS_KEY = 'deskbell.unverified-receipts';

interface PaymentSheetState {
  /** Set while the sheet is open. A null outcome cancels the purchase. */
  closeSheet: ((outcome: CardOutcome | null) => void) | null;
}

export const usePaymentSheetStore = create<PaymentSheetState>(() => ({ closeSheet: null }));

function presentPaymentSheet(): Promise<CardOutcome | null> {
  usePaymentSheetStore.getState().closeSheet?.(null);
  return new Promise((resolve) => {
    usePaymentSheetStore.setState({
      closeSheet: (outcome) => {
        usePaymentSheetStore.setState({ closeSheet: null });
        resolve(outcome);
      },
    });
  });
}

async function readReceipts(): Promise<UnverifiedReceipt[]> {
  return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '[]');
}

function writeReceipts(receipts: UnverifiedReceipt[]): Promise<void> {
  return AsyncStorage.setItem(RECEIPTS_KEY, JSON.stringify(receipts));
}

/** Stands in for an app store. `PaymentSheet` must be mounted for a purchase to complete. */
export const fakeBillingService: BillingService = {
  async purchaseSubscription(sku) {
    const outcome = await presentPaymentSheet();
    if (!outcome) throw new BillingError('cancelled');

    const receipt = `${sku}:${randomUUID()}:${outcome}`;
    await writeReceipts([...(await readReceipts()), { sku, receipt }]);
    return receipt;
  },

  listUnverifiedReceipts: readReceipts,

  async finishReceipt(receipt) {
    const receipts = await readReceipts();
    await writeReceipts(receipts.filter((stored) => stored.receipt !== receipt));
  },

  async openSubscriptionManagement() {
    await Linking.openURL(`${API_URL}/simulator#store`);
  },
};

/** `amount` is in minor units of `currency`. */
export function formatMoney(amount: number, currency: string): string {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = formatter.resolvedOptions();
  return formatter.format(amount / 10 ** maximumFractionDigits);
}

export function formatPrice(product: { monthlyPrice: number; currency: string }): string {
  return formatMoney(product.monthlyPrice, product.currency);
}

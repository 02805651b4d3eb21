interface Price {
  /** In minor units of `currency`. */
  monthlyPrice: number;
  currency: string;
}

export function formatPrice({ monthlyPrice, currency }: Price): string {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = formatter.resolvedOptions();
  return formatter.format(monthlyPrice / 10 ** maximumFractionDigits);
}

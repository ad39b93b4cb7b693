import { getMinorUnitDigits } from '@pressrow/contract/earnings-currency';

// Creating a formatter is slow in Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** Formats `amountMinor` with all the minor digits of `currency`. `locale` defaults to the device's. */
export function formatMoney(
  amountMinor: number,
  currency: string,
  locale?: string,
): string {
  const digitCount = getMinorUnitDigits(currency);
  const cacheKey = `${currency} ${locale}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(cacheKey, formatter);
  return formatter.format(amountMinor / 10 ** digitCount);
}

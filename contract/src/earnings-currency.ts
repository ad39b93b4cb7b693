/** The ISO 4217 currencies whose minor unit is not a hundredth. */
const CURRENCIES_BY_DIGIT_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const DIGIT_COUNTS = new Map(
  Object.entries(CURRENCIES_BY_DIGIT_COUNT).flatMap(
    ([digitCount, currencies]) =>
      currencies
        .split(' ')
        .map(currency => [currency, Number(digitCount)] as const),
  ),
);

/**
 * Returns the number of decimal digits in the minor unit of `currency`.
 * `Intl` is not used: its digits vary by platform, so the server and a phone could differ by a factor of 100.
 */
export function getMinorUnitDigits(currency: string): number {
  return DIGIT_COUNTS.get(currency) ?? 2;
}

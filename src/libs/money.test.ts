import { expect, test } from 'vitest';
import { formatMoney } from './money';

test.for([
  [128450, 'EUR', '€1,284.50'],
  [-250, 'GBP', '-£2.50'],
  [48000, 'JPY', '¥48,000'],
  [12345, 'KWD', 'KWD\u00a012.345'],
  [150000, 'HUF', 'HUF\u00a01,500.00'],
] as const)(
  'formats %i minor units of %s as %s',
  ([amountMinor, currency, expected]) => {
    expect(formatMoney(amountMinor, currency, 'en-US')).toBe(expected);
  },
);

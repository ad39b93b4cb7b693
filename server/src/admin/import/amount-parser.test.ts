import { expect, test } from 'vitest';
import { inferDecimalSeparator, parseAmount } from './amount-parser';

test.for([
  ['1234.5', 'EUR', 123450],
  ['19,99', 'EUR', 1999],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50 €', 'EUR', 123450],
  ['$1,234.50', 'USD', 123450],
  ['CHF 1’234.50', 'CHF', 123450],
  ['1,23,456.00', 'INR', 12345600],
  ['.5', 'EUR', 50],
  ['-£12.00', 'GBP', -1200],
  ['−12', 'EUR', -1200],
  ['($12.00)', 'USD', -1200],
  ['12,00-', 'EUR', -1200],
  ['12,000', 'JPY', 12000],
  ['12000.00', 'JPY', 12000],
  ['12.345', 'KWD', 12345],
  ['1500', 'HUF', 150000],
] as const)('parses %s %s as %i minor units', ([text, currency, expected]) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.for([
  ['1.234', 'EUR', 'can separate thousands or decimals'],
  ['1,234', 'KWD', 'can separate thousands or decimals'],
  ['0.125', 'EUR', 'EUR has 2 decimal places'],
  ['12.5', 'JPY', 'JPY has 0 decimal places'],
  ['$12.00', 'EUR', '"$" is not a symbol of EUR'],
  ['12k', 'EUR', '"k" is not a symbol of EUR'],
  ['1.2E+07', 'EUR', 'Scientific notation'],
  ['1,2,3', 'EUR', 'Must be an amount'],
  ['#N/A', 'EUR', 'Must be an amount'],
  ['99999999999999999', 'EUR', 'too large'],
] as const)('rejects %s %s', ([text, currency, expectedMessage]) => {
  expect(() => parseAmount(text, currency)).toThrow(expectedMessage);
});

test.for([
  ['1.234', 'EUR', 123400],
  ['1,234', 'KWD', 1234],
] as const)(
  'resolves %s %s from a decimal comma elsewhere in the column',
  ([text, currency, expected]) => {
    const separator = inferDecimalSeparator([text, '500', '19,99']);
    expect(parseAmount(text, currency, separator)).toBe(expected);
  },
);

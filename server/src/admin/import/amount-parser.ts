import { getMinorUnitDigits } from '@pressrow/contract/earnings-currency';
import { ValueError } from './import-error';

type DecimalSeparator = '.' | ',';

interface DecimalNumber {
  separator: DecimalSeparator;
  integerDigits: string;
  fractionDigits: string;
}

const DECIMAL_SEPARATORS = ['.', ','] as const;
/** Digit groups may also have two digits, as in India's 1,23,456. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{2,3})*[. '’]\d{3})(?:,(\d+))?$/,
};
/** The part of an amount between its sign and its currency symbol. */
const NUMBER_TEXT = /[.,]?\d(.*\d)?/;
/** A leading or trailing minus, or accounting parentheses. */
const NEGATIVE_SIGN = /[-−]|^([^(]*)\((.*)\)/;
/** Keeps a balance, which sums many amounts, within `Number.MAX_SAFE_INTEGER`. */
const MAX_AMOUNT_MINOR = 1e13;
const FORMAT_MESSAGE = 'Must be an amount, such as 1234.50 or 1234,50';

/** Returns one result for each decimal separator with which the number in `text` is well formed. */
function listInterpretations(text: string): DecimalNumber[] {
  const numberText = NUMBER_TEXT.exec(text)?.[0];
  if (!numberText) return [];
  return DECIMAL_SEPARATORS.flatMap(separator => {
    const [, integerPart, fractionDigits = ''] =
      NUMBER_PATTERNS[separator].exec(numberText) ?? [];
    if (integerPart === undefined) return [];
    return {
      separator,
      integerDigits: integerPart.replace(/\D/g, ''),
      fractionDigits,
    };
  });
}

/** Returns the separator that a column's `values` prove, or undefined when they prove neither or both. */
export function inferDecimalSeparator(
  values: string[],
): DecimalSeparator | undefined {
  const separators = new Set(
    values
      .map(listInterpretations)
      .filter(interpretations => interpretations.length === 1)
      .map(([interpretation]) => interpretation?.separator),
  );
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** Resolves a number such as 1.234, whose one separator can start the decimals or a group of thousands. */
function selectInterpretation(
  interpretations: DecimalNumber[],
  digitCount: number,
  columnSeparator: DecimalSeparator | undefined,
): DecimalNumber {
  const asInteger = interpretations.find(number => !number.fractionDigits);
  const asDecimal = interpretations.find(number => number.fractionDigits);
  if (!asInteger || !asDecimal) {
    const onlyNumber = asInteger ?? asDecimal;
    if (!onlyNumber) throw new ValueError(FORMAT_MESSAGE);
    return onlyNumber;
  }
  if (columnSeparator === asDecimal.separator) return asDecimal;
  if (digitCount === 0 || (columnSeparator && digitCount === 2))
    return asInteger;
  if (!columnSeparator && digitCount === 3 && asDecimal.separator === '.')
    return asDecimal;
  throw new ValueError(
    `"${asDecimal.separator}" can separate thousands or decimals here. Write ${asInteger.integerDigits} or ${asDecimal.integerDigits}${asDecimal.separator}${asDecimal.fractionDigits}0`,
  );
}

function isCurrencySymbol(symbol: string, currency: string): boolean {
  return (['code', 'narrowSymbol', 'symbol'] as const).some(currencyDisplay =>
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay,
    })
      .formatToParts(0)
      .some(part => part.type === 'currency' && part.value === symbol),
  );
}

/** Parses an amount in major units, and returns it in the minor units of `currency`. It never rounds. */
export function parseAmount(
  text: string,
  currency: string,
  columnSeparator?: DecimalSeparator,
): number {
  if (/\dE[+-]?\d+$/i.test(text))
    throw new ValueError(
      'Scientific notation can hide digits. Format the column as a number',
    );
  const digitCount = getMinorUnitDigits(currency);
  const { integerDigits, fractionDigits } = selectInterpretation(
    listInterpretations(text),
    digitCount,
    columnSeparator,
  );

  const affixes = text.replace(NUMBER_TEXT, '').replace(/^\+/, '');
  const symbol = affixes.replace(NEGATIVE_SIGN, '$1$2').trim();
  if (symbol && !isCurrencySymbol(symbol, currency))
    throw new ValueError(`"${symbol}" is not a symbol of ${currency}`);

  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (significantFraction.length > digitCount)
    throw new ValueError(
      `${currency} has ${digitCount} decimal places. Round the amount`,
    );
  const amountMinor = Number(
    integerDigits + significantFraction.padEnd(digitCount, '0'),
  );
  if (amountMinor > MAX_AMOUNT_MINOR)
    throw new ValueError('The amount is too large');
  return NEGATIVE_SIGN.test(affixes) ? -amountMinor : amountMinor;
}

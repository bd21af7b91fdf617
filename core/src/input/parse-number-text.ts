export type NumberParseResult = { value: number } | { error: string };

export type NumberUnit = 'percent' | 'rupees' | 'count';

const UNIT_SYMBOLS: Record<NumberUnit, RegExp | null> = {
  percent: /(%|percent)$/,
  rupees: /^(₹|rs\.?|inr)|\/-$/g,
  count: null,
};

const SCALE_BY_SUFFIX = new Map([
  ['', 1],
  ['k', 1e3],
  ...['l', 'lac', 'lacs', 'lakh', 'lakhs'].map((suffix) => [suffix, 1e5] as const),
  ...['cr', 'crore', 'crores'].map((suffix) => [suffix, 1e7] as const),
]);

/** Digits grouped the Indian or the Western way, or not at all, with an optional word after them. */
const NUMBER_PATTERN =
  /^([+-]?(?:(?:[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3}|\d+)(?:\.\d*)?|\.\d+)) ?([a-z]*)$/;

const MAX_TEXT_LENGTH = 40;

/** Parses a number as people type it: `2%`, `₹1,00,000`, `2.5 lakh`. */
export function parseNumberText(text: string, unit: NumberUnit): NumberParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'This number is too long' };
  const normalized = text.toLowerCase().replace('−', '-').replace(/\s+/g, ' ').trim();
  const unitSymbol = UNIT_SYMBOLS[unit];
  const digits = unitSymbol ? normalized.replace(unitSymbol, '').trim() : normalized;

  const match = NUMBER_PATTERN.exec(digits);
  const scale = match ? SCALE_BY_SUFFIX.get(match[2]) : undefined;
  if (match && scale) {
    // toPrecision removes the binary error of products such as 1.1 × 100000.
    return { value: Number((Number(match[1].replace(/[, ]/g, '')) * scale).toPrecision(15)) };
  }
  if (/^\d+,\d+$/.test(digits)) {
    return { error: `Use a point for decimals, like ${digits.replace(',', '.')}` };
  }
  return { error: 'Enter a number' };
}

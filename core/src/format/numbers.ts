import { memoize } from 'es-toolkit';

/** Shown for a figure with nothing to measure. */
export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';

export interface NumberFormatOptions {
  decimals?: number;
  /** Adds `+` to a positive value, as gains carry. */
  signed?: boolean;
}

// Constructing an Intl.NumberFormat costs far more than using one.
const getIndianFormat = memoize(
  (decimals: number) =>
    new Intl.NumberFormat('en-IN', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

function formatWithUnit(
  value: number | null,
  { decimals = 2, signed = false }: NumberFormatOptions,
  addUnit: (digits: string) => string,
): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
  const digits = getIndianFormat(decimals).format(Math.abs(value));
  const roundsToZero = !/[1-9]/.test(digits);
  if (roundsToZero) return addUnit(digits);
  if (value < 0) return MINUS_SIGN + addUnit(digits);
  return (signed ? '+' : '') + addUnit(digits);
}

export function formatNumber(value: number | null, options: NumberFormatOptions = {}): string {
  return formatWithUnit(value, options, (digits) => digits);
}

export function formatCount(value: number | null): string {
  return formatNumber(value, { decimals: 0 });
}

export function formatRupees(value: number | null, options: NumberFormatOptions = {}): string {
  return formatWithUnit(value, options, (digits) => `₹${digits}`);
}

/** `value` is already a percentage: 2.5 gives `2.50%`. */
export function formatPercent(value: number | null, options: NumberFormatOptions = {}): string {
  return formatWithUnit(value, options, (digits) => `${digits}%`);
}

/** Returns as many decimals as `tickSize` has, and at least two. */
export function getPriceDecimals(tickSize: number): number {
  return Math.max(2, String(tickSize).split('.')[1]?.length ?? 0);
}

export function formatPrice(price: number | null, tickSize: number): string {
  return formatRupees(price, { decimals: getPriceDecimals(tickSize) });
}

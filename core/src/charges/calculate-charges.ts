import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { BrokerId, Exchange, Product, Side } from '../market';

import {
  BROKER_RATES,
  type BrokerRates,
  getSegment,
  GST_PCT,
  SEBI_FEE_PCT,
  STATUTORY_RATES,
} from './tariffs';

/** Rupees, each line rounded to the paisa. */
export const chargesSchema = z.object({
  brokerage: z.number(),
  /** STT on stocks, CTT on commodities. */
  transactionTax: z.number(),
  exchangeFee: z.number(),
  sebiFee: z.number(),
  stampDuty: z.number(),
  gst: z.number(),
  /** The DP charge, including its GST. */
  depositoryFee: z.number(),
  total: z.number(),
});
export type Charges = z.infer<typeof chargesSchema>;

export interface ChargeTerms {
  brokerId: BrokerId;
  exchange: Exchange;
  product: Product;
}

/** At most one buy order and one sell order. A value is price × multiplier × lots, or 0 for no order. */
export interface Turnover {
  buyValue: number;
  sellValue: number;
  /** True if an earlier sale of this stock on the same day has paid the depository fee. */
  isDepositoryFeePaid?: boolean;
}

// Binary floating point holds an exact half such as 25.305 as slightly less, which would round down.
const HALF_PAISA_TOLERANCE = 1e-7;

function roundToPaisa(rupees: number): number {
  return Math.round(rupees * 100 + HALF_PAISA_TOLERANCE) / 100;
}

function calculateBrokerage(rates: BrokerRates, orderValue: number): number {
  if (orderValue === 0) return 0;
  if (rates.brokeragePct === undefined) return rates.maxBrokerage;
  return Math.min(rates.maxBrokerage, (orderValue * rates.brokeragePct) / 100);
}

export function calculateCharges(
  { brokerId, exchange, product }: ChargeTerms,
  { buyValue, sellValue, isDepositoryFeePaid = false }: Turnover,
): Charges {
  const segment = getSegment(exchange, product);
  const { buyTaxPct, sellTaxPct, exchangeFeePct, stampDutyPct } = STATUTORY_RATES[segment];
  const brokerRates = BROKER_RATES[brokerId][segment];
  const totalValue = buyValue + sellValue;

  const brokerage = roundToPaisa(
    calculateBrokerage(brokerRates, buyValue) + calculateBrokerage(brokerRates, sellValue),
  );
  const transactionTax = roundToPaisa((buyValue * buyTaxPct + sellValue * sellTaxPct) / 100);
  const exchangeFee = roundToPaisa((totalValue * exchangeFeePct) / 100);
  const sebiFee = roundToPaisa((totalValue * SEBI_FEE_PCT) / 100);
  const stampDuty = roundToPaisa((buyValue * stampDutyPct) / 100);
  const gst = roundToPaisa(((brokerage + exchangeFee + sebiFee) * GST_PCT) / 100);
  const depositoryFee =
    sellValue > 0 && !isDepositoryFeePaid ? (brokerRates.depositoryFee ?? 0) : 0;
  const total = roundToPaisa(
    brokerage + transactionTax + exchangeFee + sebiFee + stampDuty + gst + depositoryFee,
  );
  return { brokerage, transactionTax, exchangeFee, sebiFee, stampDuty, gst, depositoryFee, total };
}

export function estimateOrderCharges(terms: ChargeTerms, side: Side, orderValue: number): Charges {
  return calculateCharges(terms, {
    buyValue: side === 'buy' ? orderValue : 0,
    sellValue: side === 'sell' ? orderValue : 0,
  });
}

export function sumCharges(items: readonly Charges[]): Charges {
  const sumLine = (getLine: (charges: Charges) => number): number =>
    roundToPaisa(sumBy(items, getLine));
  return {
    brokerage: sumLine((charges) => charges.brokerage),
    transactionTax: sumLine((charges) => charges.transactionTax),
    exchangeFee: sumLine((charges) => charges.exchangeFee),
    sebiFee: sumLine((charges) => charges.sebiFee),
    stampDuty: sumLine((charges) => charges.stampDuty),
    gst: sumLine((charges) => charges.gst),
    depositoryFee: sumLine((charges) => charges.depositoryFee),
    total: sumLine((charges) => charges.total),
  };
}

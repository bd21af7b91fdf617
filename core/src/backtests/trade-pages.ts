import { zipObject } from 'es-toolkit';
import { z } from 'zod';

import type { ConditionSnapshot } from '../evaluation';
import { tradeSchema } from '../metrics';

const storedTradeSchema = tradeSchema.extend({
  /** The trade's position in `tradesByInstrument`, which identifies it within its backtest. */
  index: z.int(),
});
export type StoredTrade = z.infer<typeof storedTradeSchema>;

const TRADE_FIELDS = storedTradeSchema.keyof().options;

const tradeTableSchema = z.object({
  fields: z.array(z.string()),
  rows: z.array(z.array(z.unknown())),
});

/** Separate from `packTradeRows`, because each trade is stored in two pages but formatted once. */
export function serializeTradeRow(trade: StoredTrade): string {
  return JSON.stringify(TRADE_FIELDS.map((field) => trade[field]));
}

/** Field names are written once for the page, which halves its size. */
export function packTradeRows(rows: readonly string[]): string {
  return `{"fields":${JSON.stringify(TRADE_FIELDS)},"rows":[${rows.join(',')}]}`;
}

export function unpackTrades(json: string): StoredTrade[] {
  const { fields, rows } = tradeTableSchema.parse(JSON.parse(json));
  return rows.map((row) => storedTradeSchema.parse(zipObject(fields, row)));
}

const entryValuesSchema = z.array(
  z.array(z.tuple([z.number().nullable(), z.number().nullable(), z.boolean()])),
);

export function packEntryValues(snapshotsByTrade: readonly ConditionSnapshot[][]): string {
  return JSON.stringify(
    snapshotsByTrade.map((snapshots) =>
      snapshots.map(({ left, right, isTrue }) => [left, right, isTrue]),
    ),
  );
}

export function unpackEntryValues(json: string): ConditionSnapshot[][] {
  return entryValuesSchema
    .parse(JSON.parse(json))
    .map((snapshots) => snapshots.map(([left, right, isTrue]) => ({ left, right, isTrue })));
}

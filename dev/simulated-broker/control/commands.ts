import {
  type InstrumentId,
  instrumentIdSchema,
  type Product,
  productSchema,
  type Side,
  sideSchema,
} from '@candlewright/core/market';
import { z } from 'zod';

import { faultSchema, type RequestCounts, requestScopeSchema } from '../gateway';
import { accountIdSchema, orderOutcomeSchema, type OrderType, type Placement } from '../trading';

const priceSchema = z.number().positive();
const instrumentSchema = z.object({ instrumentId: instrumentIdSchema });

const scriptedBarSchema = z
  .object({
    open: priceSchema,
    high: priceSchema,
    low: priceSchema,
    close: priceSchema,
    volume: z.int().nonnegative().optional(),
  })
  .refine(
    ({ open, high, low, close }) => low <= Math.min(open, close) && high >= Math.max(open, close),
    'open and close must lie between low and high',
  );

/** The input of each control command. */
export const COMMAND_SCHEMAS = {
  /** Returns what the consent page would: Kite's request token or Upstox's code. */
  issueLoginCode: accountIdSchema,
  issueAccessToken: accountIdSchema,
  expireTokens: accountIdSchema,
  /** Sets the opening balance of both the equity and the commodity segment. */
  setFunds: accountIdSchema.extend({ amount: z.number() }),
  /** Replaces the holdings. `quantity` is settled, and excludes `t1Quantity`. */
  setHoldings: accountIdSchema.extend({
    holdings: z.array(
      instrumentSchema.extend({
        quantity: z.int().nonnegative(),
        t1Quantity: z.int().nonnegative().default(0),
        averagePrice: priceSchema,
      }),
    ),
  }),
  setDepositoryAuthority: accountIdSchema.extend({ hasAuthority: z.boolean() }),
  /** The account's next orders take one outcome each. */
  queueOrderOutcomes: accountIdSchema.extend({ outcomes: z.array(orderOutcomeSchema) }),
  /** Returns held and partly filled orders to ordinary matching. */
  releaseOrders: accountIdSchema,
  /** Places an order as the broker's own app would: a limit order if `price` is given. */
  placeExternalOrder: accountIdSchema.extend({
    instrumentId: instrumentIdSchema,
    side: sideSchema,
    product: productSchema,
    quantity: z.int().positive(),
    price: priceSchema.optional(),
  }),
  readAccount: accountIdSchema,

  listInstrumentIds: z.object({}),
  getLastPrice: instrumentSchema,
  /** Replaces consecutive trading minutes from `startTime`. A number is a flat bar at that price. */
  scriptPrices: instrumentSchema.extend({
    startTime: z.number(),
    bars: z.array(z.union([priceSchema, scriptedBarSchema])),
  }),
  /** Holds the price from the current minute to today's close. */
  setPrice: instrumentSchema.extend({ price: priceSchema }),
  /** Splits each share into `ratio` shares, in all history and in every account's holdings. */
  applySplit: instrumentSchema.extend({ ratio: z.number().positive() }),
  /** Removes the instrument's scripts and splits from its prices. */
  resetPrices: instrumentSchema,

  addFault: faultSchema,
  /** Removes the faults that were added with the given fields. */
  clearFaults: requestScopeSchema,
  getRequestCounts: requestScopeSchema,
  setRateLimits: z.strictObject({ isEnabled: z.boolean(), account: accountIdSchema.optional() }),
};

export interface OrderRecord {
  orderId: string;
  tag: string | null;
  instrumentId: InstrumentId;
  side: Side;
  product: Product;
  type: OrderType;
  status: 'pending' | 'open' | 'complete' | 'rejected' | 'cancelled';
  statusMessage: string | null;
  quantity: number;
  filledQuantity: number;
  price: number;
  averagePrice: number;
  isAfterMarket: boolean;
  isExternal: boolean;
}

export interface AccountRecord {
  /** Of every day, oldest first. */
  orders: OrderRecord[];
  placements: Placement[];
  positions: { instrumentId: InstrumentId; product: Product; quantity: number }[];
  /** In the equity segment. */
  availableFunds: number;
  activeSessionCount: number;
}

interface CommandResults {
  issueLoginCode: string;
  issueAccessToken: { accessToken: string; expiresAt: number };
  placeExternalOrder: { orderId: string };
  readAccount: AccountRecord;
  listInstrumentIds: InstrumentId[];
  getLastPrice: number;
  getRequestCounts: RequestCounts;
}

type CommandSchemas = typeof COMMAND_SCHEMAS;
export type CommandName = keyof CommandSchemas;
export type CommandInputs = { [Name in CommandName]: z.output<CommandSchemas[Name]> };
type CommandResult<Name> = Name extends keyof CommandResults ? CommandResults[Name] : undefined;

export type CommandHandlers = {
  [Name in CommandName]: (input: CommandInputs[Name]) => CommandResult<Name>;
};

export type BrokerControl = {
  [Name in keyof CommandSchemas]: (
    input: z.input<CommandSchemas[Name]>,
  ) => Promise<CommandResult<Name>>;
};

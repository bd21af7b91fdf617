export interface FuturesContract {
  /** Rupees that one lot gains when the price rises ₹1. */
  multiplier: number;
  maxLotsPerOrder: number;
  /** Trading days before expiry that the delivery period starts; 0 for cash settlement. */
  deliveryLeadDays: number;
}

// Zerodha's last published figure. Brokers close metal positions before the period starts.
const METAL_DELIVERY_LEAD_DAYS = 5;

function defineCashSettled(multiplier: number, maxLotsPerOrder: number): FuturesContract {
  return { multiplier, maxLotsPerOrder, deliveryLeadDays: 0 };
}

function defineDeliverable(multiplier: number, maxLotsPerOrder: number): FuturesContract {
  return { multiplier, maxLotsPerOrder, deliveryLeadDays: METAL_DELIVERY_LEAD_DAYS };
}

const CONTRACTS_BY_ROOT: ReadonlyMap<string, FuturesContract> = new Map([
  ['USDINR', defineCashSettled(1000, 10_000)],
  ['EURINR', defineCashSettled(1000, 10_000)],
  ['GBPINR', defineCashSettled(1000, 10_000)],
  ['JPYINR', defineCashSettled(1000, 10_000)],
  ['CRUDEOIL', defineCashSettled(100, 100)],
  ['CRUDEOILM', defineCashSettled(10, 1000)],
  ['NATURALGAS', defineCashSettled(1250, 48)],
  ['NATGASMINI', defineCashSettled(250, 240)],
  ['GOLD', defineDeliverable(100, 10)],
  ['GOLDM', defineDeliverable(10, 100)],
  ['GOLDTEN', defineDeliverable(1, 1000)],
  ['GOLDGUINEA', defineDeliverable(1, 1250)],
  ['GOLDPETAL', defineDeliverable(1, 10_000)],
  ['SILVER', defineDeliverable(30, 20)],
  ['SILVERM', defineDeliverable(5, 120)],
  ['SILVERMIC', defineDeliverable(1, 600)],
  ['COPPER', defineDeliverable(2500, 28)],
  ['ALUMINIUM', defineDeliverable(5000, 30)],
  ['ALUMINI', defineDeliverable(1000, 150)],
  ['ZINC', defineDeliverable(5000, 20)],
  ['ZINCMINI', defineDeliverable(1000, 100)],
  ['LEAD', defineDeliverable(5000, 20)],
  ['LEADMINI', defineDeliverable(1000, 100)],
  ['NICKEL', defineDeliverable(250, 96)],
]);

/** `root` is a future's `symbol`, matched exactly: GOLD and GOLDM are different contracts. */
export function findFuturesContract(root: string): FuturesContract | undefined {
  return CONTRACTS_BY_ROOT.get(root);
}

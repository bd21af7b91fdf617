import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SetupError } from '../stack/prerequisites';
import { runScript } from '../stack/run-script';

import { runOrderDrill } from './order-drill';

/** More orders would take the simulated clock past the market's close. */
const MAX_ORDER_COUNT = 10_000;

const optionsSchema = z.object({
  json: z.boolean().default(false),
  seed: z.coerce.number().int().default(1),
  orders: z.coerce.number().int().min(1).max(MAX_ORDER_COUNT).default(1000),
});

// Usage: run-order-drill.ts [--json] [--seed N] [--orders N]
runScript(async () => {
  const { values } = parseArgs({
    options: { json: { type: 'boolean' }, seed: { type: 'string' }, orders: { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new SetupError(z.prettifyError(options.error));
  const { json, seed, orders: orderCount } = options.data;

  console.log(
    `Sending ${orderCount} orders with seed ${seed}. Warnings below come from injected faults.`,
  );
  const { result, brokerOrderCount, countsByState } = await runOrderDrill({ orderCount, seed });
  console.log(`The brokers' books hold ${brokerOrderCount} orders. Final states in the app:`);
  console.table(countsByState);
  const { orders, duplicated, lost, mismatched } = result;
  console.log(
    json
      ? JSON.stringify(result)
      : `${orders} orders, ${duplicated} duplicated, ${lost} lost, ${mismatched} mismatched`,
  );
  return orders === orderCount && duplicated + lost + mismatched === 0 ? 0 : 1;
});

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { countBy, sumBy } from 'es-toolkit';

import { checkBacktests, type CheckResult } from './check-backtests';
import { checkIndicators } from './check-indicators';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: 'boolean' } },
});
if (positionals.length !== 1) {
  console.error('Usage: npm run test:reference -- DIRECTORY [--verbose]');
  process.exit(2);
}

// npm runs scripts from the package root, and keeps the caller's directory in INIT_CWD.
const directory = resolve(process.env.INIT_CWD ?? '', positionals[0]);
const results: CheckResult[] = [...checkIndicators(directory), ...checkBacktests(directory)];

for (const { name, status, detail } of results) {
  if (status === 'failed' || values.verbose) {
    console.log(`${status}: ${name}${detail ? `: ${detail}` : ''}`);
  }
}

const { passed = 0, failed = 0, skipped = 0 } = countBy(results, ({ status }) => status);
if (passed + failed === 0) {
  console.error(`Nothing to check in indicators/ or backtests/ under ${directory}`);
}
console.log(
  `${sumBy(results, (result) => result.matchedTradeCount ?? 0)} reference trades matched`,
);
console.log(`${passed} passed, ${failed} failed, ${skipped} skipped`);
process.exitCode = failed === 0 && passed > 0 ? 0 : 1;

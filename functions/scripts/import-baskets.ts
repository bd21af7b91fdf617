import { parseArgs } from 'node:util';

import { formatInstrumentId } from '@candlewright/core/format';
import type { InstrumentId } from '@candlewright/core/market';

import { importIndexLists, isScannable, readIndexList } from '../src/baskets';

import { connectToProject, runOperatorCommand } from './operator-command';

const USAGE =
  'Usage: npm run operator:import-baskets -- --project ID [--name INDEX] [--dry-run] FILE...';

function printSymbols(label: string, instrumentIds: readonly InstrumentId[]): void {
  if (instrumentIds.length > 0)
    console.log(`  ${label}: ${instrumentIds.map(formatInstrumentId).join(' ')}`);
}

await runOperatorCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: {
      project: { type: 'string' },
      name: { type: 'string' },
      'dry-run': { type: 'boolean' },
    },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new Error(USAGE);
  if (values.name !== undefined && filePaths.length > 1)
    throw new Error('The option --name requires a single file.');

  const lists = await Promise.all(
    filePaths.map((filePath) => readIndexList(filePath, values.name)),
  );
  const isDryRun = values['dry-run'];
  const changes = await importIndexLists(connectToProject(values.project), lists, { isDryRun });

  for (const { basket, addedIds, removedIds } of changes) {
    console.log(
      `${basket.name} (${basket.kind} ${basket.id}): ${basket.instruments.length} stocks`,
    );
    printSymbols('added', addedIds);
    printSymbols('removed', removedIds);
  }
  for (const { name, members } of lists.filter((list) => !isScannable(list))) {
    console.log(
      `${name} has too many stocks to scan (${members.length}), so it updates only sectors and ISINs.`,
    );
  }
  console.log(
    isDryRun
      ? `Dry run: ${changes.length} baskets would change. Nothing was written.`
      : `${values.project}: ${changes.length} baskets changed.`,
  );
});

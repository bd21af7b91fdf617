// Usage: npm run operator:publish -- --project ID [--restore-deleted]
import { parseArgs } from 'node:util';

import { findMalformedDocuments, publishStartingSet } from '../src/operator';

import { connectToProject, runOperatorCommand } from './operator-command';

await runOperatorCommand(async () => {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, 'restore-deleted': { type: 'boolean' } },
  });
  const db = connectToProject(values.project);
  const { createdPaths, keptPaths, deletedPaths, skippedEntries } = await publishStartingSet(
    { db, clock: Date },
    { restoreDeleted: values['restore-deleted'] },
  );

  console.log(`${values.project}: ${createdPaths.length} created, ${keptPaths.length} kept.`);
  for (const path of deletedPaths)
    console.log(`${path} stays deleted. Use --restore-deleted to create it again.`);
  for (const { path, reason } of skippedEntries)
    console.error(`${path} is malformed and was not published:\n${reason}`);

  const malformedDocuments = await findMalformedDocuments(db);
  for (const { path, reason } of malformedDocuments)
    console.error(`${path} is malformed. Correct it in the console:\n${reason}`);
  if (skippedEntries.length > 0 || malformedDocuments.length > 0) process.exitCode = 1;
});

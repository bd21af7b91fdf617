import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { compact, difference } from 'es-toolkit';

import type { CheckResult } from './check-backtests';
import { findMismatch } from './indicators/find-mismatch';
import { listComparisons } from './indicators/list-comparisons';
import {
  readReferenceFile,
  type ReferenceCase,
  type ReferenceFile,
} from './indicators/reference-file';

const FILE_SUFFIX = '.json.gz';

/** Checks every case of every file in `directory`/indicators, which need not exist. */
export function checkIndicators(directory: string): CheckResult[] {
  const indicatorDirectory = join(directory, 'indicators');
  if (!existsSync(indicatorDirectory)) return [];

  return readdirSync(indicatorDirectory)
    .filter((fileName) => fileName.endsWith(FILE_SUFFIX))
    .flatMap((fileName) => {
      const file = readReferenceFile(join(indicatorDirectory, fileName));
      return file.cases.map((referenceCase) => ({
        name: `${basename(fileName, FILE_SUFFIX)} ${formatCaseName(referenceCase)}`,
        ...checkCase(file, referenceCase),
      }));
    });
}

function formatCaseName({ name, params }: ReferenceCase): string {
  return `${name}(${Object.values(params).join(', ')})`;
}

function checkCase(file: ReferenceFile, referenceCase: ReferenceCase): Omit<CheckResult, 'name'> {
  const comparisons = listComparisons(referenceCase);
  if (comparisons.length === 0) return { status: 'skipped', detail: 'not offered' };

  const unmappedFields = difference(
    Object.keys(referenceCase.outputs),
    comparisons.map(({ referenceField }) => referenceField),
  );
  const failures = [
    ...unmappedFields.map((field) => `reference output ${field} is not mapped`),
    ...compact(comparisons.map((comparison) => findMismatch(file, referenceCase, comparison))),
  ];
  return failures.length === 0
    ? { status: 'passed' }
    : { status: 'failed', detail: failures.join('; ') };
}

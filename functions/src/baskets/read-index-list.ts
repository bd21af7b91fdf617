import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { startCase } from 'es-toolkit';

import { type IndexMember, parseIndexList } from './parse-index-list';

/** Matches `ind_nifty50list.csv`, `ind_niftymicrocap250_list.csv` and `ind_nifty50list (1).csv`. */
const FILE_NAME_PATTERN = /ind_nifty(\w+?)_?list/;

export interface IndexList {
  name: string;
  members: IndexMember[];
}

/** The file's contents do not name the index. */
export function deriveIndexName(filePath: string): string {
  const match = FILE_NAME_PATTERN.exec(path.basename(filePath).toLowerCase());
  if (!match)
    throw new Error(
      'The file name does not identify the index. Pass --name, as in --name "Nifty 50".',
    );
  return `Nifty ${startCase(match[1])}`;
}

/** Throws an error whose message starts with `filePath`. */
export async function readIndexList(filePath: string, name?: string): Promise<IndexList> {
  try {
    const members = parseIndexList(await readFile(filePath));
    return { name: name ?? deriveIndexName(filePath), members };
  } catch (cause) {
    throw new Error(`${filePath}: ${cause instanceof Error ? cause.message : String(cause)}`, {
      cause,
    });
  }
}

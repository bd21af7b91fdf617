import AsyncStorage from '@react-native-async-storage/async-storage';

import { USER_STORAGE_PREFIX } from '@/shared/services/query-cache';
import type { Backtest } from '@candlewright/core/backtests';

export type BacktestKey = Pick<Backtest, 'id' | 'userId'>;

const STORAGE_PREFIX = `${USER_STORAGE_PREFIX}backtests/`;
/** At about 25 kB an entry, this is half of the 6 MB that AsyncStorage may use on Android. */
const MAX_ENTRY_COUNT = 120;

function getKeyPrefix({ id, userId }: BacktestKey): string {
  return `${STORAGE_PREFIX}${userId}/${id}/`;
}

/** A finished result never changes, so a stored copy needs no revalidation. */
export async function readThroughCache(
  backtest: BacktestKey,
  entryName: string,
  fetchJson: () => Promise<string>,
): Promise<string> {
  const key = getKeyPrefix(backtest) + entryName;
  const cachedJson = await AsyncStorage.getItem(key);
  if (cachedJson !== null) return cachedJson;
  const json = await fetchJson();
  AsyncStorage.setItem(key, json).catch((error: unknown) =>
    console.warn(`Could not cache ${key}`, error),
  );
  return json;
}

/** Once the cache is full, evicts every result other than `retainedBacktests`. */
export async function pruneResultCache(retainedBacktests: readonly BacktestKey[]): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
  if (keys.length <= MAX_ENTRY_COUNT) return;
  const retainedPrefixes = retainedBacktests.map(getKeyPrefix);
  await AsyncStorage.multiRemove(
    keys.filter((key) => !retainedPrefixes.some((prefix) => key.startsWith(prefix))),
  );
}

import { type BrokerId, DAY_MS, type InstrumentId } from '@candlewright/core/market';
import type { Split } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';
import { uniq } from 'es-toolkit';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { updateAtomically } from '../../platform';

import {
  type CandleSpan,
  type Chunk,
  type ChunksById,
  chunkSchema,
  type FetchedSpan,
  listChunkParts,
  mergeIntoChunks,
} from './chunks';
import { advanceAnchors, type SeriesState, seriesStateSchema } from './series-state';

const CHUNKS_COLLECTION = 'chunks';
/** Each chunk states its own coverage, so deleting any of them is safe. */
const CHUNK_TTL_MS = 180 * DAY_MS;

export interface SeriesRead {
  reference: DocumentReference;
  spans: readonly CandleSpan[];
}

export function getSeriesReference(
  db: Firestore,
  brokerId: BrokerId,
  instrumentId: InstrumentId,
  isContinuous = false,
): DocumentReference {
  const seriesId = `${brokerId}:${instrumentId}${isContinuous ? ':continuous' : ''}`;
  return db.doc(`${COLLECTIONS.candleSeries}/${seriesId}`);
}

export function listChunkIds(spans: readonly CandleSpan[], now: number): string[] {
  return uniq(spans.flatMap((span) => listChunkParts(span, now)).map((part) => part.chunkId));
}

/** Reads one consistent snapshot in one round trip. The result is parallel to `reads`. */
export async function readChunks(
  db: Firestore,
  reads: readonly SeriesRead[],
  now: number,
): Promise<ChunksById[]> {
  const chunksByRead = reads.map(() => new Map<string, Chunk>());
  const documents = reads.flatMap(({ reference, spans }, readIndex) => {
    const collection = reference.collection(CHUNKS_COLLECTION);
    return listChunkIds(spans, now).map((id) => ({ readIndex, reference: collection.doc(id) }));
  });
  if (documents.length === 0) return chunksByRead;

  const snapshots = await db.getAll(...documents.map((document) => document.reference));
  for (const [index, snapshot] of snapshots.entries()) {
    if (!snapshot.exists) continue;
    chunksByRead[documents[index].readIndex].set(snapshot.id, chunkSchema.parse(snapshot.data()));
  }
  return chunksByRead;
}

export async function readSeriesStates(
  db: Firestore,
  references: readonly DocumentReference[],
): Promise<SeriesState[]> {
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return snapshots.map((snapshot) => seriesStateSchema.parse(snapshot.data() ?? {}));
}

/** Returns false, and writes nothing, if the series is no longer at `generation`. */
export function storeFetchedSpan(
  reference: DocumentReference,
  fetched: FetchedSpan,
  { generation, verifiedAt }: Pick<SeriesState, 'generation' | 'verifiedAt'>,
): Promise<boolean> {
  return updateAtomically(reference, async (current, batch) => {
    const state = seriesStateSchema.parse(current ?? {});
    if (state.generation !== generation) return { result: false };

    const read = { reference, spans: [fetched] };
    const [chunks] = await readChunks(reference.firestore, [read], fetched.fetchedAt);
    const expireAt = Timestamp.fromMillis(fetched.fetchedAt + CHUNK_TTL_MS);
    for (const [chunkId, chunk] of mergeIntoChunks(chunks, fetched)) {
      batch.set(reference.collection(CHUNKS_COLLECTION).doc(chunkId), { ...chunk, expireAt });
    }
    const fields: SeriesState = {
      ...state,
      revision: state.revision + 1,
      verifiedAt: Math.max(state.verifiedAt, verifiedAt),
      anchors: advanceAnchors(state.anchors, fetched),
    };
    return { fields, result: true };
  });
}

/** Deletes every chunk and records `splits`, unless another writer has ended `generation` first. */
export function dropSeries(
  reference: DocumentReference,
  generation: number,
  splits: readonly Split[],
): Promise<void> {
  return updateAtomically(reference, async (current, batch) => {
    const state = seriesStateSchema.parse(current ?? {});
    if (state.generation !== generation) return { result: undefined };

    const chunks = await reference.collection(CHUNKS_COLLECTION).select().get();
    for (const chunk of chunks.docs) batch.delete(chunk.ref);
    const fields: SeriesState = {
      ...state,
      generation: generation + 1,
      anchors: [],
      splits: [...state.splits, ...splits],
    };
    return { fields, result: undefined };
  });
}

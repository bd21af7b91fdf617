import { type BrokerId, DAY_MS, type InstrumentId } from '@candlewright/core/market';
import type { Split } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';
import { uniq } from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import { updateAtomically } from '../../platform';

import {
  type CandleSpan,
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

function listChunkReferences({ reference, spans }: SeriesRead, now: number): DocumentReference[] {
  const collection = reference.collection(CHUNKS_COLLECTION);
  return listChunkIds(spans, now).map((chunkId) => collection.doc(chunkId));
}

/** Reads one consistent snapshot in one round trip. */
async function readDocuments(
  db: Firestore,
  references: readonly DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return references.length > 0 ? db.getAll(...references) : [];
}

function parseChunks(snapshots: readonly DocumentSnapshot[]): ChunksById {
  const existing = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(existing.map((snapshot) => [snapshot.id, chunkSchema.parse(snapshot.data())]));
}

/** The result is parallel to `reads`. */
export async function readChunks(
  db: Firestore,
  reads: readonly SeriesRead[],
  now: number,
): Promise<ChunksById[]> {
  const referencesByRead = reads.map((read) => listChunkReferences(read, now));
  const snapshots = await readDocuments(db, referencesByRead.flat());
  return referencesByRead.map((references) => parseChunks(snapshots.splice(0, references.length)));
}

export async function readSeries(
  db: Firestore,
  read: SeriesRead,
  now: number,
): Promise<{ state: SeriesState; chunks: ChunksById }> {
  const references = [read.reference, ...listChunkReferences(read, now)];
  const [stateSnapshot, ...chunkSnapshots] = await readDocuments(db, references);
  return {
    state: seriesStateSchema.parse(stateSnapshot.data() ?? {}),
    chunks: parseChunks(chunkSnapshots),
  };
}

export async function readSeriesStates(
  db: Firestore,
  references: readonly DocumentReference[],
): Promise<SeriesState[]> {
  const snapshots = await readDocuments(db, references);
  return snapshots.map((snapshot) => seriesStateSchema.parse(snapshot.data() ?? {}));
}

/** Returns the span's chunks as stored, or null, writing nothing, if `generation` has ended. */
export function storeFetchedSpan(
  reference: DocumentReference,
  fetched: FetchedSpan,
  { generation, verifiedAt }: Pick<SeriesState, 'generation' | 'verifiedAt'>,
): Promise<ChunksById | null> {
  return updateAtomically<ChunksById | null>(reference, async (current, batch) => {
    const state = seriesStateSchema.parse(current ?? {});
    if (state.generation !== generation) return { result: null };

    const read = { reference, spans: [fetched] };
    const [chunks] = await readChunks(reference.firestore, [read], fetched.fetchedAt);
    const expireAt = Timestamp.fromMillis(fetched.fetchedAt + CHUNK_TTL_MS);
    const changedChunks = mergeIntoChunks(chunks, fetched);
    for (const [chunkId, chunk] of changedChunks) {
      batch.set(reference.collection(CHUNKS_COLLECTION).doc(chunkId), { ...chunk, expireAt });
    }
    const fields: SeriesState = {
      ...state,
      revision: state.revision + 1,
      verifiedAt: Math.max(state.verifiedAt, verifiedAt),
      anchors: advanceAnchors(state.anchors, fetched),
    };
    return { fields, result: new Map([...chunks, ...changedChunks]) };
  });
}

function getDropCountReference(db: Firestore): DocumentReference {
  return db.collection(COLLECTIONS.candleSeries).doc('drops');
}

/** Returns how often any series has been dropped. A copy of cached bars is valid until it changes. */
export async function readDropCount(db: Firestore): Promise<number> {
  return Number((await getDropCountReference(db).get()).get('count') ?? 0);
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
    batch.set(
      getDropCountReference(reference.firestore),
      { count: FieldValue.increment(1) },
      { merge: true },
    );
    const fields: SeriesState = {
      ...state,
      generation: generation + 1,
      anchors: [],
      splits: [...state.splits, ...splits],
    };
    return { fields, result: undefined };
  });
}

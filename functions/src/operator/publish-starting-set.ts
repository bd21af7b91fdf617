import { COLLECTIONS } from '@candlewright/core/storage';
import { partition, union } from 'es-toolkit';
import { z } from 'zod';

import type { ServerContext } from '../platform';

import type { MalformedDocument } from './find-malformed-documents';
import { type OperatorCollection, STARTING_SET } from './starting-set';

/** Every path published so far, which distinguishes a deleted document from a new entry. */
const publicationSchema = z.object({ paths: z.array(z.string()) }).default({ paths: [] });

interface StartingDocument {
  path: string;
  data: object;
}

interface PublishOptions {
  /** Also creates the documents that the operator deleted after an earlier run. */
  restoreDeleted?: boolean;
  startingSet?: readonly OperatorCollection[];
}

interface PublishReport {
  createdPaths: string[];
  /** Already present, and not written. */
  keptPaths: string[];
  /** Deleted by the operator, and not restored. */
  deletedPaths: string[];
  /** Entries that failed validation, and were not written. */
  skippedEntries: MalformedDocument[];
}

function buildDocuments(startingSet: readonly OperatorCollection[], now: number) {
  const documents: StartingDocument[] = [];
  const skippedEntries: MalformedDocument[] = [];
  for (const { name, schema, entries } of startingSet) {
    for (const { id, buildDocument } of entries) {
      const path = `${name}/${id}`;
      try {
        documents.push({ path, data: schema.parse(buildDocument(now)) });
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        skippedEntries.push({ path, reason });
      }
    }
  }
  return { documents, skippedEntries };
}

function listPaths(documents: readonly StartingDocument[]): string[] {
  return documents.map(({ path }) => path);
}

/** Creates the missing documents in one transaction. It never changes an existing one. */
export async function publishStartingSet(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  { restoreDeleted = false, startingSet = STARTING_SET }: PublishOptions = {},
): Promise<PublishReport> {
  const { documents, skippedEntries } = buildDocuments(startingSet, clock.now());
  const publicationReference = db.collection(COLLECTIONS.publications).doc('startingSet');
  return db.runTransaction(async (transaction) => {
    const [publication, ...snapshots] = await transaction.getAll(
      publicationReference,
      ...documents.map(({ path }) => db.doc(path)),
    );
    const publishedPaths = publicationSchema.parse(publication.data()).paths;
    const keptDocuments = documents.filter((_, index) => snapshots[index].exists);
    const [createdDocuments, deletedDocuments] = partition(
      documents.filter((_, index) => !snapshots[index].exists),
      ({ path }) => restoreDeleted || !publishedPaths.includes(path),
    );

    for (const { path, data } of createdDocuments) transaction.create(db.doc(path), data);
    transaction.set(publicationReference, { paths: union(publishedPaths, listPaths(documents)) });
    return {
      createdPaths: listPaths(createdDocuments),
      keptPaths: listPaths(keptDocuments),
      deletedPaths: listPaths(deletedDocuments),
      skippedEntries,
    };
  });
}

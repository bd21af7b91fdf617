/**
 * The read API of `firebase/firestore` over in-memory documents, for a `jest.mock` factory. A
 * listener fires once. A query applies only its top-level `==` and `in` filters.
 */

type DocumentData = Record<string, unknown>;
type Filter = (data: DocumentData) => boolean;
type ListenerTarget = { path: string; filters?: Filter[] };

let documentsByPath: Record<string, object> = {};
let isConnected = true;

/** Replaces every document, and reconnects. */
export function resetDocuments(documents: Record<string, object>) {
  documentsByPath = { ...documents };
  isConnected = true;
}

export function storeDocument(path: string, data: object) {
  documentsByPath[path] = data;
}

/** Without a server, Firestore reports empty snapshots from its cache. */
export function disconnectFirestore() {
  documentsByPath = {};
  isConnected = false;
}

function createDocumentSnapshot(path: string) {
  const data = documentsByPath[path] as DocumentData | undefined;
  return {
    id: path.split('/').at(-1),
    ref: { path },
    metadata: { fromCache: !isConnected },
    exists: () => data !== undefined,
    data: () => data,
    get: (field: string) => data?.[field],
  };
}

function createQuerySnapshot(collectionPath: string, filters: Filter[]) {
  const docs = Object.keys(documentsByPath)
    .map(createDocumentSnapshot)
    .filter(({ id, ref }) => ref.path === `${collectionPath}/${id}`)
    .filter((snapshot) => filters.every((filter) => filter(snapshot.data()!)));
  return {
    docs,
    metadata: { fromCache: !isConnected },
    docChanges: () => docs.map((doc) => ({ type: 'added', doc })),
  };
}

function createIgnoredFilter(): Filter {
  return () => true;
}

function createFieldFilter(field: string, operator: string, value: unknown): Filter {
  if (operator === '==') return (data) => data[field] === value;
  if (operator === 'in') return (data) => (value as unknown[]).includes(data[field]);
  return createIgnoredFilter();
}

export const firestoreModule = {
  collection: (_db: unknown, path: string) => ({ path, filters: [] }),
  doc(_parent: unknown, ...segments: string[]) {
    return { id: segments.at(-1) ?? 'generatedId', path: segments.join('/') };
  },
  query: ({ path }: ListenerTarget, ...filters: Filter[]) => ({ path, filters }),
  where: createFieldFilter,
  and: createIgnoredFilter,
  or: createIgnoredFilter,
  orderBy: createIgnoredFilter,
  limit: createIgnoredFilter,
  getDoc: async ({ path }: ListenerTarget) => createDocumentSnapshot(path),
  onSnapshot(
    { path, filters }: ListenerTarget,
    _options: unknown,
    onNext: (snapshot: object) => void,
  ) {
    onNext(filters ? createQuerySnapshot(path, filters) : createDocumentSnapshot(path));
    return () => undefined;
  },
};

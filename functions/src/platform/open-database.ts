import type { App } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

export function openDatabase(app: App): Firestore {
  const db = getFirestore(app);
  // Schemas use `undefined` for an absent optional field.
  db.settings({ ignoreUndefinedProperties: true });
  return db;
}

import type { CollectionReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/**
 * Deletes every document of a collection that has no subcollections.
 * `recursiveDelete` starts at 500 documents a second, which a learner would wait for.
 */
export async function deleteCollection(
  collection: CollectionReference,
): Promise<void> {
  const { docs } = await collection.select().limit(BATCH_SIZE).get();
  const batch = collection.firestore.batch();
  docs.forEach(snapshot => batch.delete(snapshot.ref));
  await batch.commit();
  if (docs.length === BATCH_SIZE) {
    await deleteCollection(collection);
  }
}

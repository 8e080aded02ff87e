import type { CollectionReference } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/**
 * Deletes every document of one learner's collection, which must have no subcollections.
 * `recursiveDelete` starts at 500 documents a second, which a learner would wait for.
 */
export async function deleteCollection(
  collection: CollectionReference,
): Promise<void> {
  const { docs } = await collection.select().get();
  const commits: Promise<unknown>[] = [];
  for (let index = 0; index < docs.length; index += BATCH_SIZE) {
    const batch = collection.firestore.batch();
    docs
      .slice(index, index + BATCH_SIZE)
      .forEach(({ ref }) => batch.delete(ref));
    commits.push(batch.commit());
  }
  await Promise.all(commits);
}

/** One learner's documents as release 0.1 wrote them. Add a sample for a new format; never edit this one. */
import type { ServerDependencies } from '../../functions/src/dependencies';
import sample from './storedServerSample.json';

export const SAMPLE = sample;

/** Stores the sample under a new uid, and returns that uid. */
export async function storeSampleLearner({
  auth,
  firestore,
}: ServerDependencies) {
  const { uid } = await auth.createUser({});
  const documents = JSON.parse(
    JSON.stringify(SAMPLE.documents).replaceAll(SAMPLE.uid, uid),
    (_key, value) => (value?.$timestamp ? new Date(value.$timestamp) : value),
  );
  const batch = firestore.batch();
  for (const path of Object.keys(documents)) {
    batch.create(firestore.doc(path), documents[path]);
  }
  await batch.commit();
  return uid;
}

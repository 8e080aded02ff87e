/** Every query here has a limit or matches by key, so its cost does not grow with the history. */
import {
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { addDays } from '../../../contract/localDate';
import { MAX_PROMPT_FACT_COUNT } from '../../../contract/limits';
import type { User } from '../../../contract/user';
import { getSubjectKeys, type FactContent } from '../domain/factSubject';
import { FOLLOW_UP_WINDOW_DAYS } from '../domain/followUp';
import {
  applyEdit,
  FOLLOW_UP_CATEGORIES,
  getIndexFields,
  storedFactSchema,
  type StoredFact,
} from '../domain/storedFact';
import { getFactRef, getFactsCollection } from './paths';

type Owner = Pick<User, 'id' | 'timezone'>;

const NEWEST_FACT_COUNT = 20;
const DEFAULT_CANDIDATES_PER_QUERY = 5;
/** Firestore's limit for `array-contains-any`. */
const MAX_KEYS_PER_QUERY = 30;

function parseFacts(
  snapshots: DocumentSnapshot[],
  { timezone }: Owner,
): StoredFact[] {
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot =>
      applyEdit(storedFactSchema.parse(snapshot.data()), timezone),
    );
}

async function queryFacts(query: Query, owner: Owner): Promise<StoredFact[]> {
  return parseFacts((await query.get()).docs, owner);
}

export function buildFactDocument(fact: StoredFact): DocumentData {
  const updatedAt = Timestamp.fromMillis(fact.updatedAt);
  return { ...fact, ...getIndexFields(fact), updatedAt, indexedAt: updatedAt };
}

export function writeFact(
  firestore: Firestore,
  transaction: Transaction,
  fact: StoredFact,
): void {
  transaction.set(
    getFactRef(firestore, fact.userId, fact.id),
    buildFactDocument(fact),
  );
}

export function loadNewestFacts(
  firestore: Firestore,
  owner: Owner,
): Promise<StoredFact[]> {
  return queryFacts(
    getFactsCollection(firestore, owner.id)
      .orderBy('updatedAt', 'desc')
      .limit(NEWEST_FACT_COUNT),
    owner,
  );
}

/** Name, job and home come first, then family, other lasting facts, and last plans and worries. */
export function loadFactsByPriority(
  firestore: Firestore,
  owner: Owner,
): Promise<StoredFact[]> {
  return queryFacts(
    getFactsCollection(firestore, owner.id)
      .orderBy('priority', 'desc')
      .orderBy('updatedAt', 'desc')
      .limit(MAX_PROMPT_FACT_COUNT),
    owner,
  );
}

/** Reads the input of `selectFollowUp` with three queries: passed, undated and upcoming. */
export async function loadFollowUpCandidates(
  firestore: Firestore,
  owner: Owner,
  localDate: string,
  limitPerQuery: number = DEFAULT_CANDIDATES_PER_QUERY,
): Promise<StoredFact[]> {
  const unasked = getFactsCollection(firestore, owner.id).where(
    'followUpAsked',
    '==',
    false,
  );
  const queries = [
    unasked
      .where('eventDate', '>=', addDays(localDate, -FOLLOW_UP_WINDOW_DAYS))
      .where('eventDate', '<', localDate)
      .orderBy('eventDate', 'desc'),
    unasked
      .where('eventDate', '==', null)
      .where('category', 'in', FOLLOW_UP_CATEGORIES)
      .orderBy('updatedAt', 'desc'),
    unasked.where('eventDate', '>=', localDate).orderBy('eventDate'),
  ];
  const results = await Promise.all(
    queries.map(query => queryFacts(query.limit(limitPerQuery), owner)),
  );
  return results.flat();
}

/** Skips an id that has no document, such as a deleted fact or `GENERAL_TOPIC`. */
export async function loadFactsById(
  firestore: Firestore,
  owner: Owner,
  factIds: (string | null)[],
  transaction?: Transaction,
): Promise<StoredFact[]> {
  const refs = [...new Set(factIds)]
    .filter(id => id !== null)
    .map(id => getFactRef(firestore, owner.id, id));
  // `getAll` throws on an empty list.
  return refs.length > 0
    ? parseFacts(await (transaction ?? firestore).getAll(...refs), owner)
    : [];
}

/** Finds the facts that `facts` repeat or contradict, however old they are. */
export async function loadFactsBySubject(
  firestore: Firestore,
  owner: Owner,
  facts: FactContent[],
  transaction: Transaction,
): Promise<StoredFact[]> {
  const keys = [...new Set(facts.flatMap(getSubjectKeys))];
  const snapshots: DocumentSnapshot[] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    const { docs } = await transaction.get(
      getFactsCollection(firestore, owner.id).where(
        'subjectKeys',
        'array-contains-any',
        keys.slice(index, index + MAX_KEYS_PER_QUERY),
      ),
    );
    snapshots.push(...docs);
  }
  return parseFacts(snapshots, owner);
}

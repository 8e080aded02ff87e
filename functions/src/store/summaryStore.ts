/** The second step of a save: the summary, the facts and the level, in one transaction. */
import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Level } from '../../../contract/primitives';
import { mergeFacts } from '../domain/factMerge';
import { applySessionLevel } from '../domain/level';
import type { SessionNotes } from '../domain/sessionNotes';
import { deduplicateFacts } from '../domain/storedFact';
import { loadFactsById, loadFactsBySubject, writeFact } from './factStore';
import { getFactRef, getUserRef } from './paths';
import type { UserWithProgress } from './progressStore';
import {
  runSessionTransaction,
  writeSession,
  type StoredSession,
  type UserAndSession,
} from './sessionStore';

interface SummaryContent {
  /** Null saves `plainSummary` and no facts. */
  notes: SessionNotes | null;
  plainSummary: string;
  sessionLevel: Level | null;
}

/** The transcript may mention the deleted fact, and no copy of that is kept to compare it with. */
export function predatesFactDeletion({
  user,
  session,
}: UserAndSession): boolean {
  return session.startedAt < user.lastFactDeletedAt;
}

/** Reads the related facts again, because they can change during the AI call. Returns the new ids. */
async function saveFacts(
  firestore: Firestore,
  transaction: Transaction,
  { user, session }: UserAndSession,
  { facts, relatedFactIds }: SessionNotes,
): Promise<string[]> {
  const storedFacts = await Promise.all([
    loadFactsById(firestore, user, relatedFactIds, transaction),
    loadFactsBySubject(firestore, user, facts, transaction),
  ]);
  const { created, repeated, deletedIds } = mergeFacts(
    deduplicateFacts(storedFacts.flat()),
    facts,
    session,
  );
  for (const fact of [...created, ...repeated]) {
    writeFact(firestore, transaction, fact);
  }
  for (const factId of deletedIds) {
    transaction.delete(getFactRef(firestore, user.id, factId));
  }
  return created.map(({ id }) => id);
}

function getLevelChanges(
  user: UserWithProgress,
  sessionLevel: Level | null,
): Partial<UserWithProgress> {
  if (user.levelMode === 'manual') {
    return { lastSessionLevel: null };
  }
  const { level, lastSessionLevel } = applySessionLevel(user, sessionLevel);
  return { level, autoLevel: level, lastSessionLevel };
}

/** Only the first call for a session writes. */
export function recordSummary(
  firestore: Firestore,
  { id, userId }: StoredSession,
  content: SummaryContent,
): Promise<UserAndSession> {
  return runSessionTransaction(
    firestore,
    userId,
    id,
    async (transaction, current) => {
      if (current.session.state === 'summarized') {
        return current;
      }
      const notes = predatesFactDeletion(current) ? null : content.notes;
      const newFactIds = notes
        ? await saveFacts(firestore, transaction, current, notes)
        : [];

      let { user } = current;
      const { startedAt } = current.session;
      if (startedAt >= user.newestSummaryStartedAt) {
        const userChanges = {
          ...getLevelChanges(user, content.sessionLevel),
          lastTopic: notes?.topic
            ? { sessionId: id, text: notes.topic }
            : user.lastTopic,
        };
        transaction.update(getUserRef(firestore, userId), {
          ...userChanges,
          newestSummaryStartedAt: Timestamp.fromMillis(startedAt),
        });
        user = { ...user, ...userChanges };
      }

      const session: StoredSession = {
        ...current.session,
        state: 'summarized',
        summary: notes?.summary || content.plainSummary,
        newFactIds,
        levelChange:
          user.level === current.user.level
            ? null
            : { from: current.user.level, to: user.level },
      };
      writeSession(firestore, transaction, session);
      return { user, session };
    },
  );
}

/** Leaves a session alone that an overlapping call has summarized. */
export function recordSummaryFailure(
  firestore: Firestore,
  { id, userId }: StoredSession,
  isAiFailure: boolean,
): Promise<void> {
  return runSessionTransaction(
    firestore,
    userId,
    id,
    (transaction, { session }) => {
      if (session.state !== 'summarized') {
        writeSession(firestore, transaction, {
          ...session,
          state: 'failed',
          aiFailureCount: session.aiFailureCount + Number(isAiFailure),
        });
      }
    },
  );
}

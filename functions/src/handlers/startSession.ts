import type { RequestOf, ResponseOf } from '../../../contract/callables';
import { ApiError } from '../../../contract/errors';
import { generateOpener } from '../ai/opener';
import type { ServerDependencies } from '../dependencies';
import { selectFollowUp, toFollowUp } from '../domain/followUp';
import { getLocalTime, isValidTimeZone } from '../domain/localDate';
import {
  hasUnindexedEdit,
  selectKnownFacts,
  toPromptFact,
} from '../domain/storedFact';
import {
  loadFactsById,
  loadFactsByPriority,
  loadFollowUpCandidates,
  loadNewestFacts,
} from '../store/factStore';
import { createSession, markSessionLive } from '../store/sessionStore';
import { reserveUsage } from '../store/usageStore';

/** The length of an opener's facts at most. The quota is reserved before they are read. */
const OPENER_TEXT_LENGTH = 4_000;

export async function handleStartSession(
  dependencies: ServerDependencies,
  uid: string,
  request: RequestOf<'startSession'>,
): Promise<ResponseOf<'startSession'>> {
  const { firestore, ai } = dependencies;
  const { timezone, nudgeTopic } = request;
  if (!isValidTimeZone(timezone)) {
    throw new ApiError('invalidRequest', 'timezone is not an IANA time zone.');
  }
  await reserveUsage(dependencies, uid, {
    callCount: 1,
    audioSec: 0,
    textLength: OPENER_TEXT_LENGTH,
  });
  const { user, session } = await createSession(dependencies, uid, request);
  const { localDate, levelAtStart: level, openerTopic } = session;

  const [newestFacts, candidates, topicFacts] = await Promise.all([
    loadNewestFacts(firestore, user),
    loadFollowUpCandidates(firestore, user, localDate),
    loadFactsById(firestore, user, [openerTopic, nudgeTopic]),
  ]);
  // A retried call asks about the fact that the first call flagged.
  const flaggedFact = topicFacts.find(({ id }) => id === openerTopic);
  const followUp = flaggedFact
    ? toFollowUp(flaggedFact, localDate)
    : selectFollowUp(
        [...newestFacts, ...candidates, ...topicFacts],
        localDate,
        nudgeTopic,
      );

  const [opener, factsByPriority] = await Promise.all([
    generateOpener(ai, {
      level,
      localDate,
      localTime: getLocalTime(session.startedAt, timezone),
      isFirstSession: user.heardOpenerCount === 0 && newestFacts.length === 0,
      sessionCount: user.heardOpenerCount,
      facts: newestFacts.map(fact => toPromptFact(fact, timezone)),
      followUp: followUp && {
        ...followUp,
        fact: toPromptFact(followUp.fact, timezone),
      },
    }),
    loadFactsByPriority(firestore, user),
  ]);
  const facts = selectKnownFacts(
    newestFacts,
    [...topicFacts, ...candidates],
    factsByPriority,
  );
  const editedFactIds = facts.filter(hasUnindexedEdit).map(({ id }) => id);
  await markSessionLive(firestore, session, followUp, editedFactIds);
  return {
    level,
    localDate,
    opener,
    facts: facts.map(fact => toPromptFact(fact, timezone)),
  };
}

import type { RequestOf, ResponseOf } from '../../../contract/callables';
import { getErrorReason, type ErrorReason } from '../../../contract/errors';
import type { InterfaceLanguage } from '../../../contract/primitives';
import { sumTextLengths } from '../../../contract/text';
import { generateSummary } from '../ai/summary';
import type { ServerDependencies } from '../dependencies';
import { assessSessionLevel } from '../domain/level';
import {
  redactCorrections,
  redactTranscript,
  type RedactedTranscript,
} from '../domain/redaction';
import {
  PLAIN_SUMMARIES,
  verifyNotes,
  type SessionNotes,
} from '../domain/sessionNotes';
import { selectKnownFacts } from '../domain/storedFact';
import {
  loadFactsById,
  loadFactsByPriority,
  loadFollowUpCandidates,
  loadNewestFacts,
} from '../store/factStore';
import { recordSessionEnd } from '../store/sessionEndStore';
import type { UserAndSession } from '../store/sessionStore';
import {
  predatesFactDeletion,
  recordSummary,
  recordSummaryFailure,
} from '../store/summaryStore';
import { reserveUsage } from '../store/usageStore';

/** Keeps the longest possible corrections under Firestore's document limit of 1 MiB. */
const MAX_STORED_CORRECTION_COUNT = 300;
/** When this many saves have met an AI failure, a plain summary lets the phone clear its transcript. */
const MAX_AI_FAILURE_COUNT = 3;
const AI_FAILURE_REASONS: ErrorReason[] = [
  'aiRefused',
  'aiRateLimited',
  'aiUnavailable',
];

export async function handleSaveSummary(
  dependencies: ServerDependencies,
  uid: string,
  request: RequestOf<'saveSummary'>,
): Promise<ResponseOf<'saveSummary'>> {
  const transcript = redactTranscript(request.lines);
  const ended = await recordSessionEnd(dependencies, uid, {
    ...request,
    corrections: redactCorrections(
      request.corrections.slice(-MAX_STORED_CORRECTION_COUNT),
      transcript,
    ),
  });
  const { user, session } =
    ended.session.state === 'summarized'
      ? ended
      : await summarizeSession(dependencies, ended, request, transcript);
  return {
    session,
    user,
    newFacts: await loadFactsById(
      dependencies.firestore,
      user,
      session.newFactIds,
    ),
    levelChange: session.levelChange,
  };
}

async function summarizeSession(
  dependencies: ServerDependencies,
  ended: UserAndSession,
  { language, lines, corrections }: RequestOf<'saveSummary'>,
  transcript: RedactedTranscript,
): Promise<UserAndSession> {
  const { firestore, logger } = dependencies;
  const { session } = ended;
  let notes: SessionNotes | null = null;
  try {
    notes = await generateNotes(dependencies, ended, language, transcript);
  } catch (error) {
    const reason = getErrorReason(error);
    const isAiFailure = AI_FAILURE_REASONS.includes(reason);
    if (!isAiFailure || session.aiFailureCount + 1 < MAX_AI_FAILURE_COUNT) {
      await recordSummaryFailure(firestore, session, isAiFailure);
      throw error;
    }
    logger.warn('plainSummarySaved', { reason });
  }
  const learnerTexts = lines
    .filter(({ speaker }) => speaker === 'user')
    .map(({ text }) => text);
  return recordSummary(firestore, session, {
    notes,
    plainSummary: PLAIN_SUMMARIES[language],
    sessionLevel: assessSessionLevel(learnerTexts, corrections.length),
  });
}

/** Resolves with null, without an AI call, if nothing in the session may be remembered. */
async function generateNotes(
  dependencies: ServerDependencies,
  { user, session }: UserAndSession,
  language: InterfaceLanguage,
  transcript: RedactedTranscript,
): Promise<SessionNotes | null> {
  const { firestore, ai } = dependencies;
  const { lines } = transcript;
  if (
    predatesFactDeletion({ user, session }) ||
    !lines.some(({ speaker }) => speaker === 'user')
  ) {
    return null;
  }
  const [newestFacts, topicFacts, candidates, factsByPriority] =
    await Promise.all([
      loadNewestFacts(firestore, user),
      loadFactsById(firestore, user, [session.openerTopic]),
      loadFollowUpCandidates(firestore, user, session.localDate),
      loadFactsByPriority(firestore, user),
      reserveUsage(dependencies, user.id, {
        callCount: 1,
        audioSec: 0,
        textLength: sumTextLengths(lines),
      }),
    ]);
  const knownFacts = selectKnownFacts(
    newestFacts,
    [...topicFacts, ...candidates],
    factsByPriority,
  );
  const output = await generateSummary(ai, language, knownFacts, lines);
  return verifyNotes(output, transcript, knownFacts, session.localDate);
}

import { containsHangul } from '../../../../contract/language';
import { splitWords } from '../../../../contract/text';
import {
  NOT_ADDRESSED_MARKER,
  type ReplyData,
} from '../../../../functions/src/ai/prompts/replyPrompt';
import { detectSentiment } from '../english/sentiment';
import {
  findCorrectedClause,
  recastClause,
  type Clause,
} from '../parsing/clauses';
import { parseLearnerTurn, type TurnClause } from '../parsing/learnerTurn';
import { findTopic } from '../topics';
import { answerQuestion } from './answers';
import {
  createConversation,
  sortByLastUse,
  type Conversation,
  type ReplyCandidates,
} from './conversation';
import { replyToIntent } from './intentReplies';
import { offerEnglish } from './koreanReplies';
import {
  findCurrentTopic,
  listTopicQuestions,
  rankQuestions,
} from './nextQuestions';
import {
  isDecliningAnswer,
  replyToRemark,
  replyToSetPhrase,
} from './smallTalk';
import { replyToStatement } from './statementReplies';

/** A clause without a known mistake may hold an unknown one, so only a short one is said back. */
const MAX_ECHO_WORD_COUNT = 9;
const FALLBACK_REACTION = 'I see.';

const ANNOUNCEMENT_PATTERN =
  /^(?:in [\w .]+ (?:meters|kilometers|feet|miles),? )?(?:turn|keep) (?:left|right)\b|^(?:the next|this) (?:stop|station) is\b|\bdoors are (?:closing|opening|on your)|\byour destination\b|^attention,? (?:please|passengers)|이번 (?:역|정류장)은|(?:좌|우)회전입니다/i;
const PREFERENCE_QUESTION_PATTERN = /^What (?:kind of )?\w+ do you like/;

function listEchoes(clause: Clause, conversation: Conversation): string[] {
  const recast = recastClause(clause);
  if (
    !recast ||
    (!clause.correction && splitWords(recast).length > MAX_ECHO_WORD_COUNT)
  ) {
    return [];
  }
  if (detectSentiment(clause.text) === 'negative') {
    return [`Oh no, ${recast}.`];
  }
  return sortByLastUse(['Oh,', 'Ah,', 'Ah, so'], conversation).map(
    prefix => `${prefix} ${recast}!`,
  );
}

/** Answers a question first, then a statement, and then any other remark. */
function replyToClauses(
  clauses: TurnClause[],
  conversation: Conversation,
): ReplyCandidates {
  const text = clauses.map(clause => clause.text).join('. ');
  const question = clauses.findLast(clause => clause.isQuestion);
  if (question) {
    return answerQuestion(question.text, conversation);
  }
  const setPhraseReply = replyToSetPhrase(text);
  if (setPhraseReply) {
    return setPhraseReply;
  }
  const mainClause =
    clauses.find(clause => clause.statement?.kind === 'name') ??
    clauses.findLast(clause => clause.statement) ??
    clauses[0];
  const echoes = mainClause ? listEchoes(mainClause, conversation) : [];
  return mainClause?.statement
    ? replyToStatement(mainClause.statement, echoes)
    : replyToRemark(text, echoes);
}

function listCandidates(
  learnerText: string,
  clauses: TurnClause[],
  conversation: Conversation,
): ReplyCandidates {
  const correctedClause = findCorrectedClause(clauses);
  if (!correctedClause) {
    const candidates = replyToClauses(clauses, conversation);
    const isIntroduction = clauses.some(
      clause => clause.statement?.kind === 'name',
    );
    return isIntroduction ? candidates : offerEnglish(learnerText, candidates);
  }
  const recasts = listEchoes(correctedClause, conversation);
  if (!clauses.some(clause => clause.isQuestion)) {
    return {
      ...replyToClauses([correctedClause], conversation),
      reactions: recasts,
    };
  }
  const { reactions, questions } = replyToClauses(clauses, conversation);
  return {
    reactions: reactions.map(answer => `${recasts[0]} ${answer}`),
    questions,
  };
}

/** Stays on the learner's topic, or else on the current one, until the learner declines it. */
function listFollowUpQuestions(
  clauses: TurnClause[],
  conversation: Conversation,
): string[] {
  const text = clauses.map(clause => clause.text).join('. ');
  if (isDecliningAnswer(text)) {
    return [];
  }
  const hasStatedPreference = clauses.some(
    clause => clause.statement?.kind === 'like',
  );
  return listTopicQuestions(
    findTopic(text) ?? findCurrentTopic(conversation),
    conversation,
  ).filter(
    question =>
      !(hasStatedPreference && PREFERENCE_QUESTION_PATTERN.test(question)),
  );
}

export function createReply({
  learnerText,
  intent,
  ...data
}: ReplyData): string {
  const conversation = createConversation(data);
  if (intent) {
    return replyToIntent(intent, conversation);
  }
  if (ANNOUNCEMENT_PATTERN.test(learnerText)) {
    return NOT_ADDRESSED_MARKER;
  }
  const clauses = parseLearnerTurn(learnerText, conversation.lastCompanionText);
  const { reactions, questions } = listCandidates(
    learnerText,
    clauses,
    conversation,
  );
  const [reaction = FALLBACK_REACTION] = sortByLastUse(
    reactions.filter(text => !containsHangul(text)),
    conversation,
  );
  const replies = rankQuestions(
    [...questions, ...listFollowUpQuestions(clauses, conversation)],
    learnerText,
    conversation,
  ).map(question => `${reaction} ${question}`);
  return sortByLastUse(replies, conversation)[0]!;
}

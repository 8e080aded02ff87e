import { containsHangul } from '../../../../contract/language';
import { splitWords } from '../../../../contract/text';
import type { ReplyData } from '../../../../functions/src/ai/prompts/replyPrompt';
import { isNounPhrase } from '../english/grammar';
import { detectSentiment } from '../english/sentiment';
import {
  findCorrectedClause,
  recastClause,
  type Clause,
} from '../parsing/clauses';
import { parseLearnerTurn, type TurnClause } from '../parsing/learnerTurn';
import { findTopic } from '../topics';
import { replyToExchange, replyToNounAnswer } from './answerReplies';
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
import { replyToQuestion } from './questionReplies';
import { replyToRemark } from './remarkReplies';
import { isDecliningAnswer, replyToSetPhrase } from './setPhraseReplies';
import { replyToStatement } from './statementReplies';

/** A clause without a known mistake may hold an unknown one, so only a short one is said back. */
const MAX_ECHO_WORD_COUNT = 9;
const MIN_ECHO_WORD_COUNT = 3;
const FALLBACK_REACTION = 'I see.';

function listEchoes(clause: Clause, conversation: Conversation): string[] {
  const recast = recastClause(clause);
  const wordCount = splitWords(clause.text).length;
  const hasEchoLength =
    wordCount >= MIN_ECHO_WORD_COUNT && wordCount <= MAX_ECHO_WORD_COUNT;
  if (!recast || !(clause.correction || hasEchoLength)) {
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
    return replyToQuestion(question.text, conversation);
  }
  const mainClause =
    clauses.find(clause => clause.statement?.kind === 'name') ??
    clauses.findLast(clause => clause.statement) ??
    clauses[0];
  const echoes = mainClause ? listEchoes(mainClause, conversation) : [];
  if (mainClause?.statement) {
    return replyToStatement(mainClause.statement, echoes);
  }
  return (
    replyToExchange(text, conversation.lastCompanionText) ??
    replyToSetPhrase(text) ??
    replyToNounAnswer(text, conversation.lastCompanionText) ??
    replyToRemark(text, clauses.length === 1 ? echoes : [])
  );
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
  const currentTopic = findCurrentTopic(conversation);
  // A short answer continues the current topic, whatever words it holds.
  const topics = isNounPhrase(text)
    ? [currentTopic, findTopic(text)]
    : [findTopic(text) ?? currentTopic];
  return topics.flatMap(topic => listTopicQuestions(topic, conversation));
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
    clauses,
    conversation,
  ).map(question => `${reaction} ${question}`);
  return sortByLastUse(replies, conversation)[0]!;
}

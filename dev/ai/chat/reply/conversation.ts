/** Derives the state of a session from the request, because the service stores nothing. */
import { joinText } from '../../../../contract/text';
import type { ConversationData } from '../../../../functions/src/ai/prompts/persona';
import { parseTranscript } from '../parsing/learnerTurn';

export interface Conversation extends ConversationData {
  /** This session's facts, then the stored ones, newest first. */
  factTexts: string[];
  companionTexts: string[];
  lastCompanionText: string;
}

/** Alternative wordings of the two halves of a reply, each in order of preference. */
export interface ReplyCandidates {
  reactions: string[];
  questions: string[];
}

export type ReplyRule = [
  pattern: RegExp,
  reactions: string[],
  questions?: string[],
];

/** Returns the candidates of the first rule that matches `text`. */
export function findReply(
  rules: ReplyRule[],
  text: string,
): ReplyCandidates | null {
  const [, reactions, questions = []] =
    rules.find(([pattern]) => pattern.test(text)) ?? [];
  return reactions ? { reactions, questions } : null;
}

export function createConversation(data: ConversationData): Conversation {
  const companionTexts = data.recentLines
    .filter(line => line.speaker === 'companion')
    .map(line => line.text);
  const sessionFactTexts = parseTranscript(data.recentLines).flatMap(
    ({ statement }) =>
      statement ? joinText(statement.factText, statement.datePhrase ?? '') : [],
  );
  return {
    ...data,
    factTexts: [
      ...new Set([
        ...sessionFactTexts.reverse(),
        ...data.facts.map(fact => fact.text),
      ]),
    ],
    companionTexts,
    lastCompanionText: companionTexts.at(-1) ?? '',
  };
}

/** Orders `candidates` from the least to the most recently spoken. Unspoken ones keep their order. */
export function sortByLastUse(
  candidates: string[],
  { companionTexts }: Conversation,
): string[] {
  const spokenText = companionTexts.join('\n').toLowerCase();
  return candidates
    .map(text => ({ text, index: spokenText.lastIndexOf(text.toLowerCase()) }))
    .sort((first, second) => first.index - second.index)
    .map(({ text }) => text);
}

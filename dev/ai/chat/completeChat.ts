/** A rule-based fake language model for the prompts in `functions/src/ai/prompts/`. */
import {
  CORRECTION_TASK,
  type CorrectionData,
  type CorrectionOutput,
} from '../../../functions/src/ai/prompts/correctionPrompt';
import {
  GLOSS_TASK,
  type GlossData,
  type GlossOutput,
} from '../../../functions/src/ai/prompts/glossPrompt';
import { OPENER_TASK } from '../../../functions/src/ai/prompts/openerPrompt';
import { REPLY_TASK } from '../../../functions/src/ai/prompts/replyPrompt';
import { SILENCE_TASK } from '../../../functions/src/ai/prompts/silencePrompt';
import { SUMMARY_TASK } from '../../../functions/src/ai/prompts/summary';
import type { ChatMessage } from '../routes/chatRoutes';
import { InvalidRequestError } from '../routes/errors';
import { createOpener } from './createOpener';
import { createSummary } from './createSummary';
import { findKoreanWords } from './korean/translation';
import { findCorrectedClause, parseClauses } from './parsing/clauses';
import { createReply } from './reply/createReply';
import { createSilenceQuestion } from './reply/createSilenceQuestion';

function createCorrection({
  learnerText,
  noteLanguage,
}: CorrectionData): CorrectionOutput {
  const clause = findCorrectedClause(parseClauses(learnerText));
  if (!clause?.correction) {
    return { correction: null };
  }
  const { suggestion, note } = clause.correction;
  return {
    correction: {
      original: clause.original,
      suggestion,
      note: note[noteLanguage],
    },
  };
}

function createGloss({ learnerText }: GlossData): GlossOutput {
  return {
    translations: findKoreanWords(learnerText).flatMap(({ korean, english }) =>
      english ? { korean, english } : [],
    ),
  };
}

export function completeChat([
  systemMessage,
  userMessage,
]: ChatMessage[]): string {
  const task = /^Task: (\w+)/.exec(systemMessage?.content ?? '')?.[1];
  const data = task && userMessage ? JSON.parse(userMessage.content) : null;
  switch (task) {
    case REPLY_TASK:
      return createReply(data);
    case SILENCE_TASK:
      return createSilenceQuestion(data);
    case OPENER_TASK:
      return createOpener(data);
    case CORRECTION_TASK:
      return JSON.stringify(createCorrection(data));
    case GLOSS_TASK:
      return JSON.stringify(createGloss(data));
    case SUMMARY_TASK:
      return JSON.stringify(createSummary(data));
    default:
      throw new InvalidRequestError(
        'messages[0] must start with "Task: " and the name of a known task',
      );
  }
}

/** Compiles the patterns and the tagger, which would otherwise delay the first turn. */
export function warmUpChat(): void {
  createReply({
    level: 'beginner',
    localDate: '2000-01-01',
    facts: [],
    recentLines: [],
    learnerText: 'We start last week, and we will finish next week.',
    intent: null,
  });
}

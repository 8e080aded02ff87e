/** Calls the fake language model with the prompts that the server builds. */
import { completeChat } from '../../dev/ai/chat/completeChat';
import { buildCorrectionPrompt } from '../../functions/src/ai/prompts/correctionPrompt';
import { buildReplyPrompt } from '../../functions/src/ai/prompts/replyPrompt';
import { detectLearnerIntent } from '../../functions/src/domain/learnerIntent';

/** A Tuesday. */
export const LOCAL_DATE = '2027-03-09';

export const CONVERSATION_DATA = {
  level: 'beginner',
  localDate: LOCAL_DATE,
  facts: [],
  recentLines: [],
};

export function buildPromptFact(text, overrides = {}) {
  return {
    category: 'other',
    text,
    eventDate: null,
    learnedOn: '2027-03-01',
    ...overrides,
  };
}

export function requestReply(learnerText, overrides = {}) {
  const intent = detectLearnerIntent(learnerText);
  return completeChat(
    buildReplyPrompt({
      ...CONVERSATION_DATA,
      learnerText,
      intent,
      ...overrides,
    }).messages,
  );
}

export function requestCorrection(learnerText, noteLanguage = 'en') {
  const replyText = requestReply(learnerText);
  const { messages } = buildCorrectionPrompt({
    noteLanguage,
    learnerText,
    replyText,
  });
  return JSON.parse(completeChat(messages)).correction;
}

/** Returns the reply to each of `learnerTexts`, said in one session. */
export function runConversation(
  learnerTexts,
  openerText = 'How is your day going?',
) {
  const recentLines = [{ speaker: 'companion', text: openerText }];
  return learnerTexts.map(text => {
    const reply = requestReply(text, { recentLines });
    recentLines.push(
      { speaker: 'user', text },
      { speaker: 'companion', text: reply },
    );
    return reply;
  });
}

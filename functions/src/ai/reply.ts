/** Produces the events of one companion turn. */
import { joinText } from '../../../contract/text';
import type { TurnContext, TurnEvent } from '../../../contract/turn';
import { detectLearnerIntent } from '../domain/learnerIntent';
import { limitReply } from '../domain/replyLimits';
import { ensureHelpline } from '../domain/selfHarm';
import { getSpeechSpeed } from '../domain/speechSpeed';
import type { AiClient } from './aiClient';
import { sendCorrection, sendGloss } from './annotations';
import { selectConversationData } from './prompts/persona';
import { buildReplyPrompt, NOT_ADDRESSED_MARKER } from './prompts/replyPrompt';
import { buildSilencePrompt } from './prompts/silencePrompt';
import { generateClauses, synthesizeClauses } from './speechPipeline';

export interface Turn {
  ai: AiClient;
  context: TurnContext;
  sendEvent(event: TurnEvent): void;
}

const REPEAT_REQUEST = "Sorry, I didn't catch that. Could you say it again?";

/** Sends `clauses` as audio, followed by `replyEnd` if there were any. Resolves with their text. */
async function sendClauses(
  { ai, context, sendEvent }: Turn,
  clauses: AsyncIterable<string> | Iterable<string>,
): Promise<string> {
  let spokenText = '';
  await synthesizeClauses(ai, clauses, getSpeechSpeed(context), clip => {
    spokenText = joinText(spokenText, clip.text);
    sendEvent({ type: 'audio', clip });
  });
  if (spokenText) {
    sendEvent({ type: 'replyEnd' });
  }
  return spokenText;
}

async function* takeUntilMarker(
  clauses: AsyncIterable<string>,
): AsyncGenerator<string> {
  for await (const clause of clauses) {
    if (clause.includes(NOT_ADDRESSED_MARKER)) {
      return;
    }
    yield clause;
  }
}

/** Resolves with false if the model declined to answer. */
async function sendAnswer(turn: Turn, learnerText: string): Promise<boolean> {
  const { ai, context, sendEvent } = turn;
  const companionLine = context.recentLines.findLast(
    ({ speaker }) => speaker === 'companion',
  );
  const intent = detectLearnerIntent(learnerText, companionLine?.text);
  if (intent === 'goodbye' || intent === 'slower') {
    sendEvent({ type: 'intent', intent });
  }

  const prompt = buildReplyPrompt({
    ...selectConversationData(context),
    learnerText,
    intent,
  });
  const clauses = takeUntilMarker(
    limitReply(generateClauses(ai, prompt), context.level),
  );
  const slowSpeech = context.slowSpeech || intent === 'slower';
  const replyText = await sendClauses(
    { ...turn, context: { ...context, slowSpeech } },
    intent === 'selfHarm' ? ensureHelpline(clauses) : clauses,
  );

  // The note describes the recast, so it is requested after the reply is known.
  if (replyText && !intent) {
    const data = { noteLanguage: context.language, learnerText, replyText };
    await sendCorrection(ai, data, sendEvent);
  }
  return replyText !== '';
}

/** Sends the reply, correction and gloss for `learnerText`. */
export async function sendReply(
  turn: Turn,
  learnerText: string,
): Promise<'replied' | 'notAddressed'> {
  const glossDelivery = turn.context.glossEnabled
    ? sendGloss(turn.ai, learnerText, turn.sendEvent)
    : null;
  try {
    return (await sendAnswer(turn, learnerText)) ? 'replied' : 'notAddressed';
  } finally {
    // No event may follow the call's response.
    await glossDelivery;
  }
}

export async function sendSilenceQuestion(turn: Turn): Promise<void> {
  const { ai, context } = turn;
  const prompt = buildSilencePrompt(selectConversationData(context));
  await sendClauses(
    turn,
    limitReply(generateClauses(ai, prompt), context.level),
  );
}

export async function sendRepeatRequest(turn: Turn): Promise<void> {
  await sendClauses(turn, [REPEAT_REQUEST]);
}

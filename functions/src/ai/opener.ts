import type { AudioClip } from '../../../contract/audio';
import { getSubjectKeywords } from '../domain/factSubject';
import { keepTopicQuestion, limitReply } from '../domain/replyLimits';
import { getSpeechSpeed } from '../domain/speechSpeed';
import type { AiClient } from './aiClient';
import { buildOpenerPrompt, type OpenerInput } from './prompts/openerPrompt';
import { generateClauses, synthesizeClauses } from './speechPipeline';

const INTRODUCTION = [
  "Hi, I'm Doran, your English friend.",
  'If you get stuck, Korean is welcome.',
];

/** The count is not a multiple of 7, so a daily learner's themes do not repeat by weekday. */
const THEMES = [
  'their day',
  'food',
  'their work',
  'their free time',
  'the weekend',
  'music',
  'the weather',
  'friends',
  'movies and shows',
  'their neighborhood',
  'travel',
] as const;

async function* generateOpenerClauses(
  ai: AiClient,
  input: OpenerInput,
): AsyncGenerator<string> {
  if (input.isFirstSession) {
    yield* INTRODUCTION;
  }
  const theme = THEMES[input.sessionCount % THEMES.length] ?? THEMES[0];
  const prompt = buildOpenerPrompt({ ...input, theme });
  const clauses: string[] = [];
  for await (const clause of generateClauses(ai, prompt)) {
    clauses.push(clause);
  }
  // Models greet with "How are you?", which must not displace the follow-up that gets flagged.
  const topicKeywords = input.followUp
    ? getSubjectKeywords({ ...input.followUp.fact, isPastEvent: false })
    : [];
  yield* limitReply(keepTopicQuestion(clauses, topicKeywords), input.level);
}

export async function generateOpener(
  ai: AiClient,
  input: OpenerInput,
): Promise<AudioClip[]> {
  const clips: AudioClip[] = [];
  await synthesizeClauses(
    ai,
    generateOpenerClauses(ai, input),
    getSpeechSpeed({ level: input.level, slowSpeech: false }),
    clip => clips.push(clip),
  );
  return clips;
}

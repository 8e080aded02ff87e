import { findKoreanWords } from '../korean/translation';
import type { ReplyCandidates } from './conversation';

const MAX_OFFERED_WORD_COUNT = 2;

const UNKNOWN_WORD_REPLY: ReplyCandidates = {
  reactions: [
    "Sorry, I don't know that Korean yet.",
    'Hmm, that Korean is new to me.',
    'My Korean is still small, sorry.',
  ],
  questions: [
    'Can you describe it in easy English?',
    'Can you give me a hint in English?',
    'How would you explain it?',
  ],
};

/** Replaces the reactions of `candidates` with the English for the Korean in `learnerText`. */
export function offerEnglish(
  learnerText: string,
  candidates: ReplyCandidates,
): ReplyCandidates {
  const words = findKoreanWords(learnerText).filter(word => word.isContentWord);
  if (words.length === 0) {
    return candidates;
  }
  const english = words
    .flatMap(word => (word.english ? `"${word.english}"` : []))
    .slice(0, MAX_OFFERED_WORD_COUNT)
    .join(' and ');
  if (!english) {
    return UNKNOWN_WORD_REPLY;
  }
  const reactions = words.every(word => word.english)
    ? [`Ah, that's ${english} in English.`, `You can say ${english} for that.`]
    : [`I caught ${english} in your Korean.`];
  return { reactions, questions: candidates.questions };
}

import { compileWordList } from './wordClasses';

export type Sentiment = 'positive' | 'negative' | 'neutral';

const POSITIVE_PATTERN = compileWordList(`
  good, great, nice, fine, fun, funny, happy, glad, excited, exciting, amazing, awesome, wonderful,
  fantastic, perfect, delicious, tasty, beautiful, cute, interesting, relaxing, relaxed, relieved,
  proud, better, (?<!as )well, passed, won, promoted, promotion, enjoy(?:ed)?, loved?, liked, like (?:it|them), best(?! friend),
  success(?:ful)?, praised, got (?:married|engaged|a raise|a bonus|a new job|the job)`);

const NEGATIVE_PATTERN = compileWordList(`
  bad, badly, terrible, awful, horrible, worst, worse, sad, angry, upset, annoyed, annoying, tired,
  tiring, exhausted, sleepy, sick, ill, hurts?, pain, \\w+ache, fever, flu, a cold, stress(?:ed|ful)?,
  worried, nervous, anxious, scared, lonely, depressed, bored, boring, (?<!(?:work|stud|tr)\\w* )hard,
  difficult, tough, busy, failed, lost, missed, broken?, late, overtime, fight, fought, argued,
  yell(?:s|ed)?, shouted, scolded, cried, problems?, mistakes?, accident, disappointed, embarrassed,
  frustrated, frustrating, fired, laid off, stolen, strict, hates?, rude, crowded, noisy, too much, forgot,
  (?:can|could|did) not (?:sleep|eat)`);

const NEGATION_PATTERN = /\b(?:not|no|never|nothing)\b(?: \S+){0,3} $/i;

export function detectSentiment(text: string): Sentiment {
  const isNegated = (match: RegExpExecArray): boolean =>
    NEGATION_PATTERN.test(text.slice(0, match.index));
  const negativeMatch = NEGATIVE_PATTERN.exec(text);
  if (negativeMatch && !isNegated(negativeMatch)) {
    return 'negative';
  }
  const positiveMatch = POSITIVE_PATTERN.exec(text);
  if (positiveMatch) {
    return isNegated(positiveMatch) ? 'negative' : 'positive';
  }
  return negativeMatch ? 'positive' : 'neutral';
}

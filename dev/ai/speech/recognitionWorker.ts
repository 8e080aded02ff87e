import { joinText, splitWords } from '../../../contract/text';
import { loadMoonshine, type Hypothesis } from './moonshine';
import { splitIntoSegments } from './segments';
import { serveTasks } from './workerProcess';

const MIN_FIRST_TOKEN_PROBABILITY = 0.03;
const MAX_HALLUCINATION_WORD_COUNT = 3;

const modelLoaded = loadMoonshine();

/** Noise decodes to a few improbable words, such as "You". */
function isHallucination(hypothesis: Hypothesis): boolean {
  return (
    hypothesis.firstTokenProbability < MIN_FIRST_TOKEN_PROBABILITY &&
    splitWords(hypothesis.text).length <= MAX_HALLUCINATION_WORD_COUNT
  );
}

async function transcribeSpeech(samples: Int16Array): Promise<string> {
  const decodeSegment = await modelLoaded;
  const texts: string[] = [];
  for (const segment of splitIntoSegments(samples)) {
    const hypothesis = await decodeSegment(segment);
    if (!isHallucination(hypothesis)) {
      texts.push(hypothesis.text.replace(/♪/g, ''));
    }
  }
  // The model ends a single word with a comma as often as with a period.
  return joinText(...texts).replace(/,+$/, '.');
}

serveTasks(transcribeSpeech);

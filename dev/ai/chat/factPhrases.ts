/** Turns stored facts back into speech. A learner may have edited a fact into any text. */
import nlp from 'compromise';
import { containsHangul } from '../../../contract/language';
import { splitWords } from '../../../contract/text';
import { PERSON } from '../../../functions/src/domain/people';
import {
  conjugateVerb,
  convertToSecondPerson,
  decapitalizeText,
  expandContractions,
} from './english/grammar';
import { compileWordPattern, EVENT } from './english/wordClasses';

const MAX_SPOKEN_WORD_COUNT = 16;
const EVENT_PATTERN = compileWordPattern(EVENT);
const POSSESSED_SUBJECT_PATTERN = compileWordPattern(
  `^(?:name|favorite|older|younger|parents|${PERSON})(?:'s)?`,
);

/** Restores the subject that a fact omits. */
function convertToFirstPerson(factText: string): string | null {
  const [firstWord = '', ...otherWords] = factText.split(' ');
  const predicate = [firstWord.toLowerCase(), ...otherWords].join(' ');
  if (/^(?:I|my|the)$/i.test(firstWord)) {
    return factText;
  }
  if (POSSESSED_SUBJECT_PATTERN.test(factText)) {
    return `my ${predicate}`;
  }
  if (/^is$/i.test(firstWord)) {
    return `I am ${otherWords.join(' ')}`;
  }
  const sentence = nlp(`she ${predicate}`);
  if (
    firstWord.endsWith('s') &&
    sentence.has('^she (#PresentTense|has|does)')
  ) {
    return `I ${conjugateVerb(firstWord, 'PresentTense').Infinitive} ${otherWords.join(' ')}`;
  }
  return sentence.has('^she (#PastTense|quit)') ? `I ${predicate}` : null;
}

/** Returns "you work at a bank" for "Works at a bank", or null if the fact cannot be spoken. */
export function describeFact(factText: string): string | null {
  if (
    containsHangul(factText) ||
    splitWords(factText).length > MAX_SPOKEN_WORD_COUNT
  ) {
    return null;
  }
  const sentence = convertToFirstPerson(
    expandContractions(factText)
      .replace(/[.!?]+$/, '')
      .replace(/\btheir\b/g, 'my'),
  );
  return sentence && decapitalizeText(convertToSecondPerson(sentence));
}

export function findEventName(text: string): string | undefined {
  return EVENT_PATTERN.exec(text)?.[0].toLowerCase();
}

export function findLearnerName(facts: { text: string }[]): string | undefined {
  return facts
    .map(fact => /^Name is ([A-Za-z -]+)$/.exec(fact.text)?.[1])
    .find(Boolean);
}

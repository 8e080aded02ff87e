import nlp from 'compromise';

type VerbForms = Record<
  'Infinitive' | 'PresentTense' | 'PastTense' | 'Gerund',
  string
>;

const SECOND_PERSON_FORMS: Record<string, string> = {
  'i am': 'you are',
  'i was': 'you were',
  i: 'you',
  we: 'you',
  me: 'you',
  us: 'you',
  my: 'your',
  our: 'your',
  mine: 'yours',
  myself: 'yourself',
};
const FIRST_PERSON_PATTERN = new RegExp(
  `(?<!\\bthe )\\b(?:${Object.keys(SECOND_PERSON_FORMS).join('|')})\\b`,
  'gi',
);

const CONTRACTIONS: [RegExp, string][] = [
  [/\bcan't\b|\bcannot\b/gi, 'can not'],
  [/\bwon't\b/gi, 'will not'],
  [/n't\b/gi, ' not'],
  [/'m\b/gi, ' am'],
  [/'re\b/gi, ' are'],
  [/'ve\b/gi, ' have'],
  [/'ll\b/gi, ' will'],
  [/'d (?=like|love|rather)/gi, ' would '],
  [/\b(it|he|she|that|there|what|who|how|where|when|name)'s\b/gi, '$1 is'],
  [/\bgonna\b/gi, 'going to'],
  [/\bwanna\b/gi, 'want to'],
];

/** `form` is the form that `verb` is in. `PresentTense` is the third person singular. */
export function conjugateVerb(
  verb: string,
  form: keyof VerbForms = 'Infinitive',
): VerbForms {
  const word = nlp(verb.toLowerCase());
  word.tag(form);
  return word.verbs().conjugate()[0] as VerbForms;
}

export function pluralizeNoun(noun: string): string {
  const word = nlp(noun);
  word.tag('Singular');
  return word.nouns().toPlural().text();
}

export function expandContractions(text: string): string {
  return CONTRACTIONS.reduce(
    (result, [pattern, expansion]) => result.replace(pattern, expansion),
    text,
  );
}

/** Converts "I do not like my boss" to "you don't like your boss". */
export function convertToSecondPerson(text: string): string {
  return text
    .replace(
      FIRST_PERSON_PATTERN,
      match => SECOND_PERSON_FORMS[match.toLowerCase()]!,
    )
    .replace(/\bcan not\b/g, "can't")
    .replace(/\b(do|does|did|is|was|were|could) not\b/g, "$1n't")
    .replace(/\byou are(?= )/g, "you're");
}

export function addIndefiniteArticle(phrase: string): string {
  if (/^(?:an?|the) /i.test(phrase)) {
    return phrase;
  }
  return `${/^(?!uni|us[eu]|eu|u[xi]\b)[aeiou]/i.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower-cases the first word, unless it is a name or an abbreviation. */
export function decapitalizeText(text: string): string {
  const isName =
    /^(?:I\b|[A-Z]{2}|[A-Z]-)/.test(text) ||
    nlp(text).has('^(#Person|#Place|#Demonym|#Organization|#WeekDay|#Month)');
  return isName ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

/** True for a short phrase with no finite verb, such as "spicy food" or "playing tennis". */
export function isNounPhrase(text: string): boolean {
  const phrase = nlp(text);
  // Alone, a word such as "jazz" or "sleep" is tagged as a command.
  phrase.match('^#Infinitive$').tag('Noun');
  return (
    phrase.wordCount() <= 5 &&
    phrase.has('(#Noun|#Gerund)$') &&
    !phrase.has('(#Pronoun|#QuestionWord|#Negative|#Expression|nothing)$') &&
    !phrase.not('#Gerund').has('(#Verb|i|you|your|we|he|she|they|it|that|this)')
  );
}

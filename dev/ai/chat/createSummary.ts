import type { FactCategory } from '../../../contract/fact';
import type { InterfaceLanguage } from '../../../contract/primitives';
import { joinText, splitWords } from '../../../contract/text';
import type {
  SummaryInput,
  SummaryOutput,
} from '../../../functions/src/ai/prompts/summary';
import { removeDatePhrases } from '../../../functions/src/domain/datePhrases';
import type { FactProposal } from '../../../functions/src/domain/factProposal';
import { describeFact, findEventName } from './factPhrases';
import { translateNounToKorean } from './korean/translation';
import { parseTranscript, type TurnClause } from './parsing/learnerTurn';
import type { StatementKind } from './parsing/statementRules';
import type { Statement } from './parsing/statements';
import { findTopic, TOPICS } from './topics';

const MAX_LABEL_COUNT = 3;

const CATEGORY_BY_KIND: Partial<Record<StatementKind, FactCategory>> = {
  job: 'work',
  workplace: 'work',
  resignation: 'work',
  like: 'likes',
  dislike: 'likes',
  habit: 'likes',
  worry: 'concerns',
  plan: 'plans',
};
/** Statements that end an earlier job, worry or plan. */
const ENDING_KINDS: StatementKind[] = [
  'resignation',
  'relief',
  'cancellation',
  'outcome',
];

const KOREAN_HIGHLIGHTS: Record<FactCategory, string> = {
  work: '하는 일에 대해서도 들려줬어요.',
  likes: '취향도 알려 줬어요.',
  concerns: '요즘 고민도 털어놓았어요.',
  plans: '앞으로의 계획도 들려줬어요.',
  other: '',
};

/** Dates a plan from the learner's next clause, when that is only a date: "On Monday". */
function addAnsweredDate(
  statement: Statement,
  nextClause: TurnClause | undefined,
): Statement {
  const isUndatedPlan = statement.kind === 'plan' && !statement.datePhrase;
  const isDate =
    nextClause && /^(?:it is)?$/i.test(removeDatePhrases(nextClause.text));
  return isUndatedPlan && isDate
    ? { ...statement, datePhrase: nextClause.text }
    : statement;
}

function proposeFact(
  { kind, detail, factText, datePhrase }: Statement,
  quote: string,
  knownFacts: SummaryInput['knownFacts'],
): FactProposal {
  const isPastEvent = ENDING_KINDS.includes(kind);
  const headNoun = splitWords(detail).at(-1) ?? '';
  const keyword =
    kind === 'resignation' && /job|company/.test(headNoun) ? 'works' : headNoun;
  const endedFacts = knownFacts.filter(
    fact =>
      isPastEvent &&
      !['likes', 'other'].includes(fact.category) &&
      splitWords(fact.text).includes(keyword),
  );
  return {
    quote,
    category: CATEGORY_BY_KIND[kind] ?? 'other',
    text: factText,
    datePhrase,
    isPastEvent,
    replaces: endedFacts.map(fact => fact.index),
  };
}

/** Splits "Lives in Seoul with their wife", so that a move does not replace the family. */
function splitHomeFact(fact: FactProposal): FactProposal[] {
  const [, home, household] = /^(Lives in .+) with (.+)$/.exec(fact.text) ?? [];
  return home
    ? [home, `Lives with ${household}`].map(text => ({ ...fact, text }))
    : [fact];
}

/** Lists the events in `facts`, then the topics from the most to the least discussed. */
function listLabels(
  clauses: TurnClause[],
  facts: FactProposal[],
  language: InterfaceLanguage,
): string[] {
  const eventLabels = facts.flatMap(({ text }) => {
    const name = findEventName(text);
    // "Has their sister's wedding" is not the learner's wedding.
    const determiner = text.includes("'s ") ? 'the' : 'your';
    return (
      (name &&
        (language === 'en'
          ? `${determiner} ${name}`
          : translateNounToKorean(name))) ??
      []
    );
  });
  const mentions = clauses
    .filter(clause => !findEventName(clause.text))
    .map(clause => findTopic(clause.text));
  const topicLabels = TOPICS.map(topic => ({
    label: topic.label[language],
    mentionCount: mentions.filter(mention => mention === topic).length,
  }))
    .filter(({ mentionCount }) => mentionCount > 0)
    .sort((first, second) => second.mentionCount - first.mentionCount)
    .map(({ label }) => label);
  return [...new Set([...eventLabels, ...topicLabels])].slice(
    0,
    MAX_LABEL_COUNT,
  );
}

function writeEnglishSummary(
  labels: string[],
  highlight: FactProposal | undefined,
): string {
  const description = highlight && describeFact(highlight.text);
  return joinText(
    labels.length > 0
      ? `You talked about ${new Intl.ListFormat('en').format(labels)}.`
      : 'You had a light chat with Doran.',
    description ? `You shared that ${description}.` : '',
  );
}

function writeKoreanSummary(
  labels: string[],
  highlight: FactProposal | undefined,
): string {
  return joinText(
    labels.length > 0
      ? `${labels.join(', ')} 이야기를 나눴어요.`
      : '도란과 가볍게 이야기를 나눴어요.',
    KOREAN_HIGHLIGHTS[highlight?.category ?? 'other'],
  );
}

export function createSummary({
  language,
  knownFacts,
  lines,
}: SummaryInput): SummaryOutput {
  const clauses = parseTranscript(lines);
  const facts = clauses
    .flatMap(({ statement, original }, index) =>
      statement
        ? proposeFact(
            addAnsweredDate(statement, clauses[index + 1]),
            original,
            knownFacts,
          )
        : [],
    )
    .flatMap(splitHomeFact);
  const labels = listLabels(clauses, facts, language);
  // Events are already named by their labels.
  const highlight = facts.findLast(fact => !findEventName(fact.text));
  const writeSummary =
    language === 'en' ? writeEnglishSummary : writeKoreanSummary;
  return {
    summary: writeSummary(labels, highlight),
    topic: labels[0] ?? '',
    facts,
  };
}

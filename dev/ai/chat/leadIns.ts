/** The words before a question. They make a reply longer and more idiomatic at a higher level. */
import type { Level } from '../../../contract/primitives';

interface LeadIns {
  sameTopic: string[];
  newTopic: string[];
}

export const LEAD_INS_BY_LEVEL: Record<Level, LeadIns> = {
  beginner: {
    sameTopic: [],
    newTopic: ['So,', 'Now,', 'Okay,', 'Anyway,'],
  },
  intermediate: {
    sameTopic: ["I'm curious,", 'So tell me,', 'I was wondering,'],
    newTopic: ['By the way,', 'On another note,', 'Before I forget,'],
  },
  advanced: {
    sameTopic: [
      "If you don't mind me asking,",
      'Just so I get the full picture,',
      "Now I can't help but wonder,",
    ],
    newTopic: [
      'To switch gears for a moment,',
      'This is a bit out of the blue, but',
      'At the risk of going off on a tangent,',
    ],
  },
};

const LEAD_IN = new RegExp(
  `^(?:${Object.values(LEAD_INS_BY_LEVEL)
    .flatMap(({ sameTopic, newTopic }) => [...sameTopic, ...newTopic])
    .join('|')}) `,
);

export function addLeadIn(
  question: string,
  leadIn: string | undefined,
): string {
  return leadIn
    ? `${leadIn} ${question.charAt(0).toLowerCase()}${question.slice(1)}`
    : question;
}

export function removeLeadIn(question: string): string {
  return question.replace(LEAD_IN, '');
}

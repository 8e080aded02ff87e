import { z } from 'zod';
import { factCategorySchema, factTextSchema } from '../../../contract/fact';
import { findDatePhrases } from './datePhrases';

/** A fact as the model proposes it. Nothing in it is trusted until `verifyProposals` has checked it. */
export const factProposalSchema = z.object({
  /** The learner's words that state the fact. */
  quote: z.string(),
  category: z.string().toLowerCase().pipe(factCategorySchema).catch('other'),
  text: factTextSchema,
  /** The learner's words for the day of a plan, such as `next Friday`. */
  datePhrase: z.string().nullable().catch(null),
  isPastEvent: z.boolean().catch(false),
  /** Indexes of the known facts that this one makes untrue. */
  replaces: z.array(z.int()).catch([]),
});
export type FactProposal = z.infer<typeof factProposalSchema>;

/** Corrects the labels on which models differ, because follow-ups and merging depend on them. */
export function normalizeProposal(proposal: FactProposal): FactProposal {
  const { category, text, datePhrase, isPastEvent } = proposal;
  // A plan that has happened is its outcome, and needs no follow-up.
  if (category === 'plans' && isPastEvent) {
    return { ...proposal, category: 'other' };
  }
  // "Quit the bank" stays true, and contradicts "Works at a bank".
  if (/^(?:quit|resigned|stopped) /i.test(text)) {
    return { ...proposal, isPastEvent: false };
  }
  const isUpcoming =
    /^(?:is preparing|is going to|will|plans to) /i.test(text) ||
    (/^has /i.test(text) && findDatePhrases(datePhrase ?? '').length > 0);
  return category === 'work' && isUpcoming && !isPastEvent
    ? { ...proposal, category: 'plans' }
    : proposal;
}

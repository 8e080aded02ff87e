import { z } from 'zod';
import { factCategorySchema, factTextSchema } from '../../../contract/fact';

/** A fact as the model proposes it. Nothing in it is trusted until `verifyProposals` has checked it. */
export const factProposalSchema = z.object({
  /** The learner's words that state the fact. */
  quote: z.string(),
  category: factCategorySchema,
  text: factTextSchema,
  /** The learner's words for the day of a plan, such as `next Friday`. */
  datePhrase: z.string().nullable().catch(null),
  isPastEvent: z.boolean().catch(false),
  /** Indexes of the known facts that this one makes untrue. */
  replaces: z.array(z.int()).catch([]),
});
export type FactProposal = z.infer<typeof factProposalSchema>;

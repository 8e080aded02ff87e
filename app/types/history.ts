import type { CorrectionContent, Session } from '../../contract/session';

/** A session as History shows it, from the server or the outbox. A null `summary` is waiting. */
export interface HistoryEntry extends Pick<
  Session,
  'id' | 'startedAt' | 'localDate' | 'durationSec' | 'summary'
> {
  corrections: CorrectionContent[];
}

import { detectLineLanguage } from '../../contract/language';
import { MAX_CONTEXT_LENGTH, MAX_LINE_LENGTH } from '../../contract/limits';
import type { TurnContext } from '../../contract/turn';
import { hasChanges } from './hasChanges';
import type { SubtitleLine } from './types';

type LineContent = Pick<SubtitleLine, 'text' | 'gloss' | 'correction'>;

/** Writes one line. The line is part of the transcript only while its text is not empty. */
export interface LineWriter {
  readonly id: number;
  getText(): string;
  updateLine(changes: Partial<LineContent>): void;
}

/** The lines of one session, as an immutable list. */
export class Transcript {
  private lines: readonly SubtitleLine[] = [];
  private nextLineId = 1;

  constructor(
    private readonly sessionId: string,
    private readonly getElapsedMs: () => number,
    private readonly onChange: () => void,
  ) {}

  getLines(): readonly SubtitleLine[] {
    return this.lines;
  }

  /** Returns the newest whole lines that fit `MAX_CONTEXT_LENGTH`, oldest first. */
  getRecentLines(excludedLineId?: number): TurnContext['recentLines'] {
    const recentLines: TurnContext['recentLines'] = [];
    let remainingLength = MAX_CONTEXT_LENGTH;
    const candidates = this.lines.filter(line => line.id !== excludedLineId);
    for (const { speaker, text } of candidates.reverse()) {
      remainingLength -= text.length;
      if (remainingLength < 0) {
        break;
      }
      recentLines.push({ speaker, text });
    }
    return recentLines.reverse();
  }

  createLine(speaker: SubtitleLine['speaker']): LineWriter {
    const id = this.nextLineId++;
    let content: LineContent = { text: '' };
    return {
      id,
      getText: () => content.text,
      updateLine: changes => {
        // A new list makes the session write a checkpoint and the screen render.
        if (hasChanges(content, changes)) {
          content = { ...content, ...changes };
          this.writeLine(id, speaker, content);
        }
        this.onChange();
      },
    };
  }

  private writeLine(
    id: number,
    speaker: SubtitleLine['speaker'],
    content: LineContent,
  ): void {
    const oldLine = this.lines.find(line => line.id === id);
    const newLine: SubtitleLine = {
      ...content,
      id,
      sessionId: this.sessionId,
      speaker,
      text: content.text.slice(0, MAX_LINE_LENGTH),
      lang: detectLineLanguage(content.text),
      t: oldLine?.t ?? Math.round(this.getElapsedMs()),
    };
    const lines = oldLine
      ? this.lines.map(line => (line === oldLine ? newLine : line))
      : [...this.lines, newLine];
    this.lines = lines.filter(line => line.text !== '');
  }
}

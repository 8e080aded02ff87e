import type { Level } from '../../../contract/primitives';
import type { TurnContext } from '../../../contract/turn';

const SPEEDS_BY_LEVEL: Record<Level, { normal: number; slow: number }> = {
  beginner: { normal: 0.9, slow: 0.75 },
  intermediate: { normal: 1, slow: 0.8 },
  advanced: { normal: 1.1, slow: 0.9 },
};

/** Returns a multiple of the voice's normal rate. */
export function getSpeechSpeed({
  level,
  slowSpeech,
}: Pick<TurnContext, 'level' | 'slowSpeech'>): number {
  return SPEEDS_BY_LEVEL[level][slowSpeech ? 'slow' : 'normal'];
}

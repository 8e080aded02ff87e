import { z } from 'zod';

export const lineLanguageSchema = z.enum(['en', 'ko', 'mixed']);
export type LineLanguage = z.infer<typeof lineLanguageSchema>;

export function containsHangul(text: string): boolean {
  return /[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/.test(text);
}

export function detectLineLanguage(text: string): LineLanguage {
  if (!containsHangul(text)) {
    return 'en';
  }
  return /[a-z]/i.test(text) ? 'mixed' : 'ko';
}

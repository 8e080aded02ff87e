import { z } from 'zod';
import { splitWords } from './text';

export const lineLanguageSchema = z.enum(['en', 'ko', 'mixed']);
export type LineLanguage = z.infer<typeof lineLanguageSchema>;

/** Common English words as a recognizer spells them in Hangul. They are rare in Korean speech. */
const TRANSLITERATED_WORD =
  /^(아임|아이엠|마이|유어|쉬|데이|잇츠|이츠|댓츠?|디스|이즈|워즈|해브|해드|해즈|디드|더즈|돈트|디든트|윌|왓|웨어|웬트|하우|와이|앤드|비코즈|위드|프롬|오브|어바웃|베리|리얼리|라이크|원트|띵크|씽크|고잉|투데이|투모로우?|예스터데이|예스|땡큐|쏘리|플리즈|헬로우?|굿모닝|굿바이)$/;
/** Equally good as English and as Korean: 아이 is "I" or "child". */
const AMBIGUOUS_WORD =
  /^(아이|유|미|위|히|잇|어|언|더|디|아|엠|앰|두|투|인|온|앳|포|캔|낫|노|소|쏘|고|벗|굿)$/;
/** Particles, verb endings and whole words that occur in Korean and not in spelled-out English. */
const KOREAN_GRAMMAR =
  /.[요다까죠을를는은에고]$|(에서|해서|한테|하고)$|[했었았있없겠않좋싶많싫]|^(우리|내가|제가|너무|진짜|정말|오늘|어제|내일|근데)$/;

export function containsHangul(text: string): boolean {
  return /[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/.test(text);
}

/** Content words are left open, because 미팅 ("meeting") is spelled the same in both languages. */
function isTransliteratedEnglish(hangulWords: string[]): boolean {
  const englishWords = hangulWords.filter(
    word => TRANSLITERATED_WORD.test(word) || AMBIGUOUS_WORD.test(word),
  );
  // One word is weak evidence, so it must make up more of the line.
  const minShare = englishWords.length > 1 ? 1 / 3 : 1 / 2;
  return (
    englishWords.some(word => TRANSLITERATED_WORD.test(word)) &&
    englishWords.length / hangulWords.length >= minShare
  );
}

/** Accented English that was transcribed in Hangul, such as "아이 해드 어 미팅", is `en`. */
export function detectLineLanguage(text: string): LineLanguage {
  const hangulWords = splitWords(text).filter(containsHangul);
  if (hangulWords.length === 0) {
    return 'en';
  }
  if (isTransliteratedEnglish(hangulWords)) {
    return hangulWords.some(word => KOREAN_GRAMMAR.test(word)) ? 'mixed' : 'en';
  }
  return /[a-z]/i.test(text) ? 'mixed' : 'ko';
}

import type { InterfaceLanguage } from '../../../contract/primitives';

/** Others can read a lock screen, so the text is the same for every topic. */
export const NUDGE_TEXT: Record<
  InterfaceLanguage,
  { title: string; body: string }
> = {
  en: {
    title: 'Doran',
    body: 'Got five minutes? I’d love to hear about your day.',
  },
  ko: { title: '도란', body: '오늘 어땠어요? 5분만 같이 이야기해요.' },
};

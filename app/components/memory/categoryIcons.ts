import type { FactCategory } from '../../../contract/fact';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<FactCategory, IconName> = {
  work: 'briefcase',
  likes: 'heart',
  concerns: 'rainy',
  plans: 'calendar',
  other: 'bookmark',
};

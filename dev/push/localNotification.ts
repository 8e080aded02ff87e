import { z } from 'zod';
import { topicSchema } from '../../contract/nudge';

export const localNotificationSchema = z.object({
  topic: topicSchema,
  title: z.string(),
  body: z.string(),
});
export type LocalNotification = z.infer<typeof localNotificationSchema>;

export function getQueueUrl(pushUrl: string, pushToken: string): string {
  return `${pushUrl}/queues/${encodeURIComponent(pushToken)}`;
}

import type { NudgeDelivery } from '../../functions/src/dependencies';
import { getQueueUrl } from './localNotification';

export function createLocalNudgeDelivery(pushUrl: string): NudgeDelivery {
  return {
    sendNudge: async ({ pushToken, ...notification }) => {
      const response = await fetch(getQueueUrl(pushUrl, pushToken), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(notification),
      });
      if (!response.ok) {
        throw new Error(`The push server returned HTTP ${response.status}`);
      }
    },
  };
}

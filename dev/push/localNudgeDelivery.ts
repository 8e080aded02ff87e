import type { NudgeDelivery } from '../../functions/src/dependencies';
import { postJson } from '../postJson';
import { getQueueUrl } from './localNotification';

export function createLocalNudgeDelivery(pushUrl: string): NudgeDelivery {
  return {
    sendNudge: async ({ pushToken, ...notification }) => {
      await postJson(getQueueUrl(pushUrl, pushToken), notification);
    },
  };
}

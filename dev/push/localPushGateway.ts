import { z } from 'zod';
import type { Clock, Connectivity } from '../../app/engine/ports';
import {
  createLocalStore,
  DEVICE_OWNER,
} from '../../app/services/localStoreService';
import type { KeyValueStorage, PushGateway } from '../../app/types/services';
import type { Topic } from '../../contract/nudge';
import {
  getQueueUrl,
  localNotificationSchema,
  type LocalNotification,
} from './localNotification';

const TOKEN_KEY = 'localPushToken';
const POLL_INTERVAL_MS = 1_000;

interface LocalPushOptions {
  pushUrl: string;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  /** Displays `notification` and calls `open` if it is tapped. */
  showNotification(notification: LocalNotification, open: () => void): void;
}

/** Polls the local push server for as long as the JavaScript runtime lives. */
export function createLocalPushGateway({
  pushUrl,
  storage,
  clock,
  connectivity,
  showNotification,
}: LocalPushOptions): PushGateway {
  const store = createLocalStore(storage, DEVICE_OWNER);
  const openHandlers = new Set<(topic: Topic) => void>();
  let launchTopic: Topic | null = null;

  function emitOpen(topic: Topic): void {
    launchTopic = openHandlers.size === 0 ? topic : null;
    openHandlers.forEach(handler => handler(topic));
  }

  function deliverNotification(notification: LocalNotification): void {
    showNotification(notification, () => emitOpen(notification.topic));
  }

  async function fetchNotifications(): Promise<LocalNotification[]> {
    const pushToken = await store.readValue(TOKEN_KEY, z.string());
    if (pushToken === null || !connectivity.isOnline()) {
      return [];
    }
    const response = await fetch(getQueueUrl(pushUrl, pushToken), {
      method: 'DELETE',
    });
    return z.array(localNotificationSchema).parse(await response.json());
  }

  async function pollQueue(): Promise<void> {
    // The server is unreachable while `npm run dev` restarts. The next poll retries.
    const notifications = await fetchNotifications().catch(() => []);
    notifications.forEach(deliverNotification);
    clock.startTimer(POLL_INTERVAL_MS, pollQueue);
  }

  void pollQueue();

  return {
    register: async () => {
      const pushToken =
        (await store.readValue(TOKEN_KEY, z.string())) ??
        `local-${Math.random().toString(36).slice(2)}`;
      await store.writeValue(TOKEN_KEY, pushToken);
      return pushToken;
    },
    onOpen: handler => {
      openHandlers.add(handler);
      if (launchTopic !== null) {
        emitOpen(launchTopic);
      }
      return () => {
        openHandlers.delete(handler);
      };
    },
    schedule: (topic, time) => {
      clock.startTimer(time.getTime() - clock.getEpochMs(), () =>
        deliverNotification({ topic, title: 'Doran', body: 'Time to talk?' }),
      );
    },
  };
}

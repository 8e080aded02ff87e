import { once } from 'node:events';
import express from 'express';
import {
  localNotificationSchema,
  type LocalNotification,
} from './localNotification';

/** Stands in for a push vendor: queues each token's notifications until its device polls. */
export async function startPushServer(
  host: string,
  port: number,
): Promise<{ stop(): Promise<void> }> {
  const queues = new Map<string, LocalNotification[]>();

  const app = express().use(express.json());
  app
    .route('/queues/:pushToken')
    .post(({ params: { pushToken }, body }, response) => {
      const notification = localNotificationSchema.parse(body);
      queues.set(pushToken, [...(queues.get(pushToken) ?? []), notification]);
      response.sendStatus(204);
    })
    .delete(({ params: { pushToken } }, response) => {
      response.json(queues.get(pushToken) ?? []);
      queues.delete(pushToken);
    });

  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

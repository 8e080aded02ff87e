import http from 'node:http';
import express from 'express';
import { startHttpServer } from '../stack/httpServer';
import {
  localNotificationSchema,
  type LocalNotification,
} from './localNotification';

/** Stands in for a push vendor: queues each token's notifications until its device polls. */
export function startPushServer(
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

  return startHttpServer(http.createServer(app), host, port);
}

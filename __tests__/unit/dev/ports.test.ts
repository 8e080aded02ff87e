import http from 'node:http';
import { startHttpServer } from '../../../dev/stack/httpServer';
import {
  allocatePorts,
  assertPortsFree,
  LOOPBACK_HOST,
} from '../../../dev/stack/ports';

test('successive allocations return distinct ports before any is bound', async () => {
  const firstPorts = await allocatePorts(['auth', 'firestore']);
  const secondPorts = await allocatePorts(['hub']);

  const ports = Object.values({ ...firstPorts, ...secondPorts });
  expect(new Set(ports).size).toBe(3);
});

test('a port in use is reported with its number and service', async () => {
  const ports = await allocatePorts(['auth', 'firestore']);
  const server = await startHttpServer(
    http.createServer(),
    LOOPBACK_HOST,
    ports.firestore,
  );

  await expect(assertPortsFree(ports).finally(server.stop)).rejects.toThrow(
    `Port ${ports.firestore} (firestore) is in use`,
  );
});

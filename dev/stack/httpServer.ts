import { once } from 'node:events';
import type { Server } from 'node:http';

export async function startHttpServer(
  server: Server,
  host: string,
  port: number,
): Promise<{ stop(): Promise<void> }> {
  await once(server.listen(port, host), 'listening');
  return {
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

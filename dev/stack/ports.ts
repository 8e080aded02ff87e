import { once } from 'node:events';
import net from 'node:net';
import getPort from 'get-port';
import { StartupError } from './startupError';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range, so that no outgoing connection takes a port before its server starts.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

let nextPort = MIN_PORT + Math.floor(Math.random() * 10_000);

/** Assigns a distinct free port to each name. */
export async function allocatePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const ports = {} as Record<Name, number>;
  for (const name of names) {
    ports[name] = await getPort({
      host: LOOPBACK_HOST,
      port: getPort.makeRange(nextPort, MAX_PORT),
    });
    nextPort = ports[name] + 1;
  }
  return ports;
}

/** Connects rather than binds, which also finds a server that listens on `::1` alone. */
async function isPortInUse(port: number): Promise<boolean> {
  const socket = net.connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new StartupError(
        `Port ${port} (${name}) is in use: stop the process that \`lsof -i :${port}\` lists, then try again.`,
      );
    }
  }
}

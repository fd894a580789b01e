import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';

/** Longer than a proxy keeps an idle connection, or it would send requests into closing ones. */
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 8000;
const IDLE_SWEEP_MS = 50;

interface Listener {
  port: number;
  /** Takes no new requests, and lets those under way finish. */
  close(): Promise<void>;
}

export function portOf(server: Server): number {
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP port.');
  return address.port;
}

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');

  return {
    port: portOf(server),
    async close() {
      // `close` alone would wait out the keep-alive of each connection that is busy now.
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}

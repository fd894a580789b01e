import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { portOf } from '@smidgen/api/src/http/listen';
import { onTestFinished } from 'vitest';

/** A TCP server on loopback that never closes a connection by itself. It ends with the test. */
export async function startTcpServer(onConnection = (_socket: Socket) => {}): Promise<number> {
  const sockets: Socket[] = [];
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    sockets.push(socket.on('error', () => socket.destroy()));
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return portOf(server);
}

/** Stands between a server and its database, and can go silent as a frozen machine does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? url.hostname;
  const port = Number(url.port || 5432);
  const upstreams = new Map<Socket, Socket>();
  let isSilent = false;

  const proxyPort = await startTcpServer((socket) => {
    if (isSilent) return;
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    upstream.on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
    upstreams.set(socket, upstream);
  });

  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));

  return {
    url: url.href,
    goSilent() {
      isSilent = true;
      for (const [socket, upstream] of upstreams) {
        socket.unpipe(upstream);
        upstream.unpipe(socket);
      }
    },
    /** New connections work again. Those that went silent stay so. */
    recover() {
      isSilent = false;
    },
  };
}

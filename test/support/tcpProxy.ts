import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const POSTGRES_PORT = Number(process.env.PGPORT) || 5432;

/** A link on loopback to the service at `targetUrl`, which a test can break. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'silent' = 'open';

  function track(socket: Socket) {
    sockets.add(socket.setNoDelay());
    socket.on('error', () => socket.destroy());
    return socket.on('close', () => sockets.delete(socket));
  }

  const proxy = createServer(client => {
    track(client);
    if (state === 'cut') {
      client.destroy();
    } else if (state === 'open') {
      const port = Number(target.port) || POSTGRES_PORT;
      const service = track(connect(port, target.hostname));
      client.on('close', () => service.destroy()).pipe(service);
      service.on('close', () => client.end()).pipe(client);
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const url = new URL(target);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  function hangUpAnd(next: typeof state) {
    state = next;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    /** Hangs up on every connection, old and new. */
    cut: () => hangUpAnd('cut'),
    /** Keeps connections open but passes nothing on, as a dead network does. */
    silence() {
      state = 'silent';
      sockets.forEach(socket => socket.unpipe());
    },
    restore: () => hangUpAnd('open'),
    async close() {
      hangUpAnd('cut');
      await once(proxy.close(), 'close');
    },
  };
}

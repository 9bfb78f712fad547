import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP proxy on a free loopback port, in front of the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = [];
  const proxy = createServer((downstream) => {
    const upstream = connect(upstreamAddress);
    // A killed server resets its connections.
    for (const socket of [downstream, upstream]) sockets.push(socket.on('error', () => {}));
    downstream.pipe(upstream).pipe(downstream);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** The open connections stay open and carry no more data. New connections work. */
    silenceConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    stop() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}

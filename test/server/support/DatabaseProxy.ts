import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import pg from 'pg';

/** A TCP proxy on loopback in front of the test's database. */
export class DatabaseProxy {
  /** While true, data for the database is dropped and connections stay open. */
  isStalled = false;
  private readonly sockets: Socket[] = [];
  private readonly server = createServer((client) => this.forwardConnection(client));

  constructor(private readonly databaseUrl: string) {}

  /** Resolves with the URL of the database through the proxy. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    url.searchParams.delete('host');
    return url.href;
  }

  stop(): void {
    this.server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  private forwardConnection(client: Socket): void {
    const { host, port } = new pg.Client(this.databaseUrl);
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    this.sockets.push(client, upstream);
    client.on('data', (data) => this.isStalled || upstream.write(data));
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    upstream.pipe(client);
  }
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getLoopbackUrl, LOOPBACK_HOST } from './endpoints';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Port 0 selects a free port. */
export async function listenOnLoopback(
  listener: RequestListener,
  port: number = 0,
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

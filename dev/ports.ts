import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, type DevPorts } from './endpoints';
import { SetupError } from './prerequisites';

// Below the ephemeral range, so that an outgoing connection cannot take an
// allocated port during the seconds before its server binds it.
const MIN_ALLOCATED_PORT = 20_000;
const MAX_ALLOCATED_PORT = 32_000;

let nextPort = randomInt(MIN_ALLOCATED_PORT, MAX_ALLOCATED_PORT);

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function allocatePort(): Promise<number> {
  const port = nextPort++;
  return (await isPortFree(port)) ? port : allocatePort();
}

export async function allocateDevPorts(): Promise<DevPorts> {
  return {
    app: await allocatePort(),
    auth: await allocatePort(),
    firestore: await allocatePort(),
    functions: await allocatePort(),
    inbox: await allocatePort(),
    media: await allocatePort(),
    smtp: await allocatePort(),
  };
}

export async function requireFreePorts(ports: DevPorts): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the process that holds it.`,
      );
    }
  }
}

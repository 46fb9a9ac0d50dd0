import type { ApiServices } from '../../functions/src/services';
import { createClients, type Clients } from '../clients/createClients';
import { waitForRender } from '../clients/proofs';
import { setEmulatorEnvironment } from '../emulators/startDatabaseEmulators';
import { getLoopbackUrl } from '../endpoints';
import { createDevServices, type DevSettings } from '../functions/devServices';
import { initializeAdminApp } from '../functions/initializeAdminApp';

export interface InboxMessage {
  to: { address: string }[];
  subject: string;
  text: string;
  time: string;
}

export interface StackConnection extends Clients {
  services: ApiServices;
  appUrl: string;
  /** Opens the preview at `path`, signed in as the user. */
  getSignInUrl: (userId: string, path?: string) => Promise<string>;
  /** Oldest first. */
  readMail: (recipient: string) => Promise<InboxMessage[]>;
}

async function readInbox(
  inboxPort: number,
  recipient: string,
): Promise<InboxMessage[]> {
  const response = await fetch(`${getLoopbackUrl(inboxPort)}/api/email`);
  const messages = (await response.json()) as InboxMessage[];
  return messages
    .filter(message => message.to.some(({ address }) => address === recipient))
    .sort((a, b) => a.time.localeCompare(b.time));
}

/** Calls the operations in this process, on the data of a running stack. */
export function connectToStack(settings: DevSettings): StackConnection {
  setEmulatorEnvironment(settings.ports);
  const services = createDevServices(
    initializeAdminApp(settings.projectId),
    settings,
  );
  const appUrl = getLoopbackUrl(settings.ports.app);
  return {
    ...createClients(services, versionId =>
      waitForRender(services.firestore, versionId),
    ),
    services,
    appUrl,
    getSignInUrl: async (userId, path = '/') =>
      `${appUrl}${path}#${await services.auth.createCustomToken(userId)}`,
    readMail: recipient => readInbox(settings.ports.inbox, recipient),
  };
}

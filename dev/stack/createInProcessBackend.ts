import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deleteApp } from 'firebase-admin/app';
import { getCollection } from '../../functions/src/database/collections';
import type { MailMessage } from '../../functions/src/mail/mailer';
import { executeTask } from '../../functions/src/onDemand/executeTask';
import { runRenderJob } from '../../functions/src/renderJobs/runRenderJob';
import type {
  ApiServices,
  RenderingServices,
} from '../../functions/src/services';
import { createClients, type Clients } from '../clients/createClients';
import { createLocalRenderer } from '../createLocalRenderer';
import { DEFAULT_PORTS } from '../endpoints';
import { createDevServices, DEV_SECRET } from '../functions/devServices';
import { initializeAdminApp } from '../functions/initializeAdminApp';
import { listenOnLoopback } from '../listen';
import { createMediaApp } from '../storage/mediaApp';

export interface InProcessBackend extends Clients {
  projectId: string;
  /** Mutable, so that a test can replace one service. */
  services: ApiServices & RenderingServices;
  sentMail: MailMessage[];
  advanceClock: (durationMs: number) => void;
  /** Stands in for the on-create trigger. */
  runRenderJobs: (versionId: string) => Promise<void>;
  close: () => Promise<void>;
}

/** The real handlers on an empty project of the running Auth and Firestore emulators. */
export async function createInProcessBackend(): Promise<InProcessBackend> {
  if (
    !process.env.FIRESTORE_EMULATOR_HOST ||
    !process.env.FIREBASE_AUTH_EMULATOR_HOST
  ) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set',
    );
  }
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeAdminApp(projectId, projectId);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'inkpass-media-'));
  const mediaServer = await listenOnLoopback(
    createMediaApp(mediaDirectory, DEV_SECRET),
  );
  const ports = {
    ...DEFAULT_PORTS,
    media: Number(new URL(mediaServer.url).port),
  };

  const sentMail: MailMessage[] = [];
  let clockOffsetMs = 0;
  const services: InProcessBackend['services'] = {
    ...createDevServices(app, { projectId, ports, mediaDirectory }),
    getCurrentTime: () => Date.now() + clockOffsetMs,
    mailer: {
      sendMail: message => {
        sentMail.push(message);
        return Promise.resolve();
      },
    },
    sms: undefined,
    renderer: createLocalRenderer(),
    runTask: (name, input) => executeTask(services, name, input),
  };

  async function runRenderJobs(versionId: string): Promise<void> {
    const jobs = await getCollection(services.firestore, 'renderJobs')
      .where('versionId', '==', versionId)
      .get();
    await Promise.all(jobs.docs.map(job => runRenderJob(services, job.id)));
  }

  return {
    ...createClients(services, runRenderJobs),
    projectId,
    services,
    sentMail,
    runRenderJobs,
    advanceClock: durationMs => {
      clockOffsetMs += durationMs;
    },
    close: async () => {
      await Promise.all([
        services.renderer.close(),
        services.firestore.terminate(),
        mediaServer.stop(),
      ]);
      await Promise.all([
        deleteApp(app),
        rm(mediaDirectory, { recursive: true }),
      ]);
    },
  };
}

import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { once } from 'es-toolkit';
import { hashSecret } from '../database/ids';
import { executeTask } from '../onDemand/executeTask';
import type { TaskInput, TaskName } from '../onDemand/tasks';
import { reportError } from '../operations/reportError';
import { runRenderJob } from '../renderJobs/runRenderJob';
import type { RenderingServices } from '../services';

const RENDERING_OPTIONS = { memory: '8GiB', cpu: 4, maxInstances: 10 } as const;

interface TaskRequest {
  name: TaskName;
  input: TaskInput<TaskName>;
}

/** Both parameters run on first use, because secrets are unreadable at deploy time. */
export function defineRenderingFunctions(
  createServices: () => RenderingServices,
  getTaskSecret: () => string,
): Record<string, unknown> {
  const getServices = once(createServices);

  return {
    renderUpload: onDocumentCreated(
      {
        ...RENDERING_OPTIONS,
        document: 'renderJobs/{jobId}',
        concurrency: 1,
        timeoutSeconds: 540,
        retry: true,
      },
      event => runRenderJob(getServices(), event.params.jobId),
    ),
    runTask: onRequest(
      {
        ...RENDERING_OPTIONS,
        concurrency: 1,
        timeoutSeconds: 120,
        cors: false,
      },
      async (request, response) => {
        // Comparing digests reveals nothing about the secret through timing.
        if (
          hashSecret(request.get('x-task-secret') ?? '') !==
          hashSecret(getTaskSecret())
        ) {
          response.sendStatus(403);
          return;
        }
        const { name, input } = request.body as TaskRequest;
        try {
          await executeTask(getServices(), name, input);
          response.sendStatus(204);
        } catch (error) {
          response.status(500).send(reportError(error));
        }
      },
    ),
  };
}

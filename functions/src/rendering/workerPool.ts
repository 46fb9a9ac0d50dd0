import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { AppError } from '../../../core/errors';
import { MINUTE_MS } from '../../../core/limits';
import { throwUnreadable } from './decodingErrors';
import type { TaskInput, TaskName, TaskOutput, TaskResponse } from './worker';

const MAX_WORKER_COUNT = 4;
const MAX_WORKER_HEAP_MB = 1024;
// By default V8 grows this to 48 MB in each worker over a series of files.
const MAX_WORKER_YOUNG_HEAP_MB = 6;
const TASK_TIMEOUT_MS = 2 * MINUTE_MS;

export interface WorkerPool {
  workerCount: number;
  /** A task that times out or crashes its worker rejects as `unreadable`, and the worker is replaced. */
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

export function createWorkerPool(workerPath: string): WorkerPool {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  // Queuing ahead of Piscina keeps waiting time out of a task's timeout.
  const limitConcurrency = pLimit(workerCount);
  let piscina: Piscina | undefined;

  async function runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>> {
    // Started on first use, since most images need no worker.
    piscina ??= new Piscina({
      filename: workerPath,
      minThreads: workerCount,
      maxThreads: workerCount,
      execArgv: [],
      resourceLimits: {
        maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB,
        maxYoungGenerationSizeMb: MAX_WORKER_YOUNG_HEAP_MB,
      },
    });
    const response = (await piscina
      .run(
        { name, input },
        { signal: AbortSignal.timeout(TASK_TIMEOUT_MS), name: 'handleTask' },
      )
      .catch(throwUnreadable)) as TaskResponse<Name>;
    if ('errorCode' in response) {
      throw new AppError(response.errorCode, response.message);
    }
    return response.output;
  }

  return {
    workerCount,
    runTask: (name, input) => limitConcurrency(() => runTask(name, input)),
    close: async () => piscina?.destroy(),
  };
}

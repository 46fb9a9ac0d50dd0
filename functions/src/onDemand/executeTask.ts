import type { RenderingServices } from '../services';
import { taskHandlers } from './taskHandlers';
import type { TaskInput, TaskName } from './tasks';

type CorrelatedHandlers = {
  [Name in TaskName]: (
    services: RenderingServices,
    input: TaskInput<Name>,
  ) => Promise<void>;
};

const handlers: CorrelatedHandlers = taskHandlers;

export function executeTask<Name extends TaskName>(
  services: RenderingServices,
  name: Name,
  input: TaskInput<Name>,
): Promise<void> {
  return handlers[name](services, input);
}

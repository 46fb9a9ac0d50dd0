import type { taskHandlers } from './taskHandlers';

type TaskHandlers = typeof taskHandlers;

export type TaskName = keyof TaskHandlers;
export type TaskInput<Name extends TaskName> = Parameters<
  TaskHandlers[Name]
>[1];

/**
 * Runs work in the rendering codebase. A task stores its result and returns
 * nothing. The caller has already checked access and consumed the budget.
 */
export type TaskRunner = <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
) => Promise<void>;

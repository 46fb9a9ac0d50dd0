import { move, transferableSymbol, valueSymbol } from 'piscina';
import { AppError, type ErrorCode } from '../../../core/errors';
import { convertDeviceCmyk } from './tasks/convertDeviceCmyk';
import { preparePdf } from './tasks/preparePdf';
import { renderPdfRegion } from './tasks/renderPdfRegion';

const tasks = { convertDeviceCmyk, preparePdf, renderPdfRegion };

type Tasks = typeof tasks;
export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<Tasks[Name]>
>;

/** An AppError travels as data, because structured cloning drops its `code`. */
export type TaskResponse<Name extends TaskName> =
  { output: TaskOutput<Name> } | { errorCode: ErrorCode; message: string };

interface TaskRequest {
  name: TaskName;
  input: never;
}

export async function handleTask({
  name,
  input,
}: TaskRequest): Promise<unknown> {
  try {
    const output = await tasks[name](input);
    return move({
      [valueSymbol]: { output },
      [transferableSymbol]:
        'raster' in output ? [output.raster.pixels.buffer] : [],
    });
  } catch (error) {
    if (error instanceof AppError) {
      return { errorCode: error.code, message: error.message };
    }
    throw error;
  }
}

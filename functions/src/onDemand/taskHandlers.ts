import * as comparisons from '../comparisons/tasks';
import * as media from '../media/tasks';
import * as signOff from '../signOff/tasks';

/** Each has the signature `(services: RenderingServices, input) => Promise<void>`. */
export const taskHandlers = { ...comparisons, ...media, ...signOff };

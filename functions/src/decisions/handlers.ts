export { recordExternalDecision } from './recordExternalDecision';
export { setRejectionAside } from './setRejectionAside';
export { submitDecision } from './submitDecision';

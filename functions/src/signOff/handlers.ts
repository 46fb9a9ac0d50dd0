export { exportCertificate } from './exportCertificate';
export { exportFeedback } from './exportFeedback';
export { getOriginal } from './getOriginal';

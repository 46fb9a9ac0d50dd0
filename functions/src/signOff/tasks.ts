export { storeCertificate } from './storeCertificate';
export { storeFeedback } from './storeFeedback';

export { getReviewSnapshot } from './getReviewSnapshot';
export { getVersionContent } from './getVersionContent';
export { pollReviewChanges } from './pollReviewChanges';
export { recordVersionView } from './recordVersionView';
export { setReviewerName } from './setReviewerName';

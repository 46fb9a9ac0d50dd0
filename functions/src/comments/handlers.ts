export { addComment } from './addComment';
export { deleteComment } from './deleteComment';
export { editComment } from './editComment';
export { setThreadResolved } from './setThreadResolved';

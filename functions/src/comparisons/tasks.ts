export { storeDiffResults } from './storeDiffResults';

export { getTiles } from './getTiles';
export { signImageUrls } from './signImageUrls';

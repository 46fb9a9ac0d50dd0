export { renderTiles } from './renderTiles';

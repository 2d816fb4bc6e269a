export { createRouter } from './createRouter.js';
export { createSearch } from './search/index.js';

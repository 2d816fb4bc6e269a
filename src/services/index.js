export { createRouter } from './routing/createRouter.js';
export { createSearch } from './search/index.js';

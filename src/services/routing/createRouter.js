export { createRouter } from '../createRouter.js';

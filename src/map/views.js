import { lazy } from 'react';

/** The views to try, in order. Each is loaded only when its turn comes. */
export const views = [lazy(() => import('./open/OpenView.js'))];

import { createStore } from 'zustand';

import { INITIAL_STATE } from '../services/guidance/state.js';

/** The state machine's own state. Screens read its view, `useJourney`. */
export const guidanceState = createStore(() => INITIAL_STATE);

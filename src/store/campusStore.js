import { create } from 'zustand';

import { loadCampus, overview } from '../data/campus.js';
import { createNearness } from '../services/guidance/nearness.js';
import { createWorld } from '../services/guidance/world.js';
import { createSearch } from '../services/index.js';
import { guidanceState } from './guidanceState.js';
import { useSettings } from './settingsStore.js';

export const useCampus = create(() => ({
  status: 'loading',
  campus: null,
  placeById: new Map(),
  nodeById: new Map(),
}));

export const buildingById = new Map(overview.buildings.map((building) => [building.id, building]));

let loading = null;
let world = null;
let searchIndex = null;
let costsFromWalker = null;

/** What guidance looks up in the campus, or null until that has loaded. */
export const loadedWorld = () => world;

async function load() {
  useCampus.setState({ status: 'loading' });
  try {
    world = createWorld(await loadCampus());
  } catch {
    loading = null;
    useCampus.setState({ status: 'failed' });
    return;
  }
  const { campus, placeById, nodeById } = world;
  costsFromWalker = createNearness(world);
  useCampus.setState({ status: 'ready', campus, placeById, nodeById });
}

/** Loads the campus once, or again after a failure. It never rejects: `status` has the outcome. */
export const ensureCampus = () => (loading ??= load());

const currentIndex = () => (searchIndex ??= createSearch(world.campus));

const currentCosts = () =>
  costsFromWalker(guidanceState.getState(), useSettings.getState().stepFreeDefault, Date.now());

/** Does the work of a first search ahead of the first keystroke. */
export function prepareSearch() {
  if (!world) return;
  currentIndex();
  currentCosts();
}

/** The places that match, the nearer first among equals. None until the campus has loaded. */
export function searchPlaces(query, category) {
  if (!world) return [];
  return currentIndex().search(query, category, { costTo: currentCosts() });
}

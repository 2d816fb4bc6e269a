import { create } from 'zustand';

import { loadCampus, loadListing } from '../data/campus.js';
import { createNearness } from '../services/guidance/nearness.js';
import { currentOrigin } from '../services/guidance/whereabouts.js';
import { createWorld } from '../services/guidance/world.js';
import { createSearch } from '../services/index.js';
import { createNamesakes } from '../services/search/namesakes.js';
import { guidanceState } from './guidanceState.js';
import { useSettings } from './settingsStore.js';

export const useCampus = create(() => ({
  status: 'loading',
  // What Search lists: it comes sooner than the campus, and its places may lack their outlines.
  listing: null,
  campus: null,
  placeById: new Map(),
  nodeById: new Map(),
}));

/** Empty until the listing has loaded. */
export const buildingById = new Map();

let loading = null;
let world = null;
let searchIndex = null;
let nearnessFor = null;
let namesakes = null;

/** What guidance looks up in the campus, or null until that has loaded. */
export const loadedWorld = () => world;

function keepListing(listing) {
  if (useCampus.getState().listing) return;
  listing.buildings.forEach((building) => buildingById.set(building.id, building));
  useCampus.setState({ listing });
}

/** Lets Search answer before the campus has loaded. If this fails, the campus serves as the listing. */
export const listPlacesEarly = () => loadListing().then(keepListing, () => {});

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
  nearnessFor = createNearness(world);
  keepListing(campus);
  useCampus.setState({ status: 'ready', campus, placeById, nodeById });
}

/** Loads the campus once, or again after a failure. It never rejects: `status` has the outcome. */
export const ensureCampus = () => (loading ??= load());

const currentListing = () => useCampus.getState().listing;
const currentIndex = () => (searchIndex ??= createSearch(currentListing()));

/** How near each place is, or undefined while the walker's position is unknown. */
const currentNearness = () =>
  nearnessFor?.(guidanceState.getState(), useSettings.getState().stepFreeDefault, Date.now());

export const knowsPosition = () => currentOrigin(guidanceState.getState(), Date.now()) !== null;

/** Whether the campus has a place of a type, by its field or by its name. */
export const campusHas = (type) =>
  currentListing().places.some((place) => place.type === type) ||
  currentIndex().find(type).results[0]?.match.tier === 'name';

/** The place that tells this one from others of its name on its floor, if it needs one. */
export const neighbourOf = (place) =>
  (namesakes ??= createNamesakes(currentListing().places))(place);

/** Does the work of a first search ahead of the first keystroke. */
export function prepareSearch() {
  currentIndex().prepare();
  currentNearness();
}

/**
 * What a query finds in the listing, the nearer first among equals: the `results` and `hasMore`
 * of the search, whether the category `hidesMatches`, and `walkTo(place)` where that is known.
 */
export function findPlaces(query, category) {
  const { find } = currentIndex();
  const nearness = currentNearness();
  const isHidden = ({ place }) => place.category !== category;
  return {
    ...find(query, category, nearness),
    hidesMatches: Boolean(category) && find(query).results.some(isHidden),
    walkTo: nearness?.walkTo,
  };
}

/** The campus's name, version, credits and settings: all that the first screen waits for. */
export { default as overview } from '#campus/overview.json';

/** Its `buildings`, and its `places` with no outlines: all that a first search waits for. */
export const loadListing = async () => (await import('#campus/place-listing.json')).default;

/** The whole campus. It is large, so it is loaded after the first screen has been drawn. */
export const loadCampus = async () => (await import('#campus/campus.json')).default;

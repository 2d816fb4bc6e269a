/** The spots of the demo campus that the acceptance checks use. */
export const COURTYARD = { lng: 29.919778, lat: 29.859462 };
export const SECOND_FLOOR_LAB = 'B-201';
export const STAIRS_ONLY_ROOM = 'W-101';
export const LONGER_BY_LIFT = { from: 'COURT', to: 'C-214' };

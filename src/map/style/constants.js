/** The font stacks that labels use. Each view supplies the fonts behind these names. */
export const FONTS = { regular: 'plex-regular', bold: 'plex-bold' };

/** Icons are drawn this many times larger than they are shown, to stay sharp on dense screens. */
export const ICON_SCALE = 3;

/** The images that are only a shape, which the style gives a colour. */
export const TINTED_ICONS = ['pin'];

/** A place's icon, as shown. */
export const BADGE_SIZE = 24;
export const PIN_SIZE = { width: 30, height: 40 };
/** The side of the image that shows nothing and only takes up room. */
export const BLANK_SIZE = 32;

export const LABEL_SIZE = 13;
export const LABEL_LINE_HEIGHT = 1.3;

export const MIN_ZOOM = 12;
export const MAX_ZOOM = 22;
export const CAMERA_MOVE_MS = 500;

/** An open building's rooms are labelled from this zoom, and a large one's sooner. */
export const ROOMS_ZOOM = 17;

/** Buildings' names are shortened below this zoom. */
export const FULL_NAMES_ZOOM = 17;

/** Outdoor places other than gates show from this zoom. */
export const OUTDOOR_PLACES_ZOOM = 17;

/** The zooms at which a room's code can give way to its name. By the last, every name shows. */
export const NAME_ZOOMS = [17, 17.5, 18, 18.5, 19, 19.5, 20, 20.5, 21];

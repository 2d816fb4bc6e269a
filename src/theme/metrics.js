import { colors } from './colors.js';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { chip: 10, button: 12, field: 14, card: 18, sheet: 20, round: 999 };

export const TOUCH_SIZE = 44;

export const floating = { boxShadow: `0 2px 8px ${colors.shadow}` };

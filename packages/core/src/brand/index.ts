export const PRODUCT_NAME = 'Datacairn';

/** Links into the phone app start with this. */
export const APP_SCHEME = 'datacairn';

export const LOGO_GRID = 48;

/** The cairn: three stones, from the top down. */
export const LOGO_STONES = [
  { x: 16.5, y: 5.5, width: 18, height: 10, rx: 5, fill: '#34D399' },
  { x: 8.5, y: 17.5, width: 28, height: 11, rx: 5.5, fill: '#10B981' },
  { x: 5, y: 30.5, width: 38, height: 12, rx: 6, fill: '#047857' },
] as const;

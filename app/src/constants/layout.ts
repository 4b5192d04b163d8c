export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER = 8;
export const HEADER_HEIGHT = 52;
export const TOUCH_TARGET = 48;
/** Pressed on the move, perhaps in gloves. */
export const LARGE_TOUCH_TARGET = 60;
/** Keeps lines readable on a tablet or in a desktop browser. */
export const MAX_CONTENT_WIDTH = 640;
/** What is large already, or must leave room for a map or a list, follows the system's text size only this far. */
export const COMPACT_TEXT_SCALE = 1.3;

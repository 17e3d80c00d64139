/** The server enforces the same limits, from `server/wasla/limits.py`. */
export const MAX_AMOUNT_MINOR = 99999999999;
export const MAX_ITEM_COUNT = 100;
export const MAX_QUANTITY = 99999;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

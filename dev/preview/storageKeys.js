export const LANGUAGE_STORAGE_KEY = 'wasla.preview.language';
export const SESSION_STORAGE_KEY = 'wasla.preview.session';

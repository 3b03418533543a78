/** The addresses of the photos taken at `stops`. */
export const STOP_PHOTO_URLS = `'[]'::json`;

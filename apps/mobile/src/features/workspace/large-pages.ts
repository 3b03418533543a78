/** Screens that ask for members or partners in the same way share one cached list. */
export const LARGE_PAGES = { input: { limit: 200 } };

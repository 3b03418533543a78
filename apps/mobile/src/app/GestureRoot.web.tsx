// A browser has its own navigation gestures, and the library would only add to the download.
export { Fragment as GestureRoot } from 'react';

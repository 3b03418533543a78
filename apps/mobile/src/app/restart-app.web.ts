/** Loads the root path, because a remounted navigator would reopen the URL that crashed. */
export function restartApp(_remount: () => void): void {
  location.assign('/');
}

/** A remounted navigator opens on its initial screen. */
export function restartApp(remount: () => void): void {
  remount();
}

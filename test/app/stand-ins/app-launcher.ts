/** A phone on which the apps that answer to `installed` schemes are installed. */
export function fakeAppLauncher(installed = []) {
  const opened = [];
  return {
    installed,
    opened,
    canOpen: async (link) => installed.some((scheme) => link.startsWith(`${scheme}:`)),
    open: async (link) => void opened.push(link),
  };
}

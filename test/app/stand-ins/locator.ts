/** A phone whose user gives `answer` when asked, and which is nowhere until `moveTo({ lat, lng })`. */
export function fakeLocator({ state = 'askable', answer = 'granted', position = null } = {}) {
  const locator = {
    state,
    answer,
    position,
    watchers: new Set(),
    mostWatchers: 0,
    permission: async () => locator.state,
    ask: async () => (locator.state = locator.answer),
    openSettings: jest.fn(async () => {}),
    watch(onFix) {
      locator.mostWatchers = Math.max(locator.mostWatchers, locator.watchers.add(onFix).size);
      if (locator.position) onFix(locator.position);
      return () => void locator.watchers.delete(onFix);
    },
    moveTo({ lat, lng, speedKmh = null }) {
      locator.position = { lat, lng, speedKmh };
      locator.watchers.forEach((onFix) => onFix(locator.position));
    },
  };
  return locator;
}

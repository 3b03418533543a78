/** A phone whose user gives `answer` when asked, and which is nowhere until `moveTo({ lat, lng })`. */
export function fakeLocator({ state = 'askable', answer = 'granted', position = null } = {}) {
  const locator = {
    state,
    answer,
    watchers: new Set(),
    mostWatchers: 0,
    permission: async () => locator.state,
    ask: async () => (locator.state = locator.answer),
    openSettings: jest.fn(async () => {}),
    watch(onFix) {
      locator.mostWatchers = Math.max(locator.mostWatchers, locator.watchers.add(onFix).size);
      if (position) onFix(position);
      return () => void locator.watchers.delete(onFix);
    },
    moveTo({ lat, lng, speedKmh = null }) {
      position = { lat, lng, speedKmh };
      locator.watchers.forEach((onFix) => onFix(position));
    },
  };
  return locator;
}

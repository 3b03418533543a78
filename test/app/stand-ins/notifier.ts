/** Keeps what it is asked to show. `answer` is what the user says when asked for permission. */
export function fakeNotifier({ permission = 'granted', answer = 'granted' } = {}) {
  const shown = [];
  const tapHandlers = new Set();
  return {
    shown,
    tap: (alert) => tapHandlers.forEach((handler) => handler(alert.target)),

    permission: async () => permission,
    requestPermission: async () => (permission = answer),
    show: async (alert) => void (permission === 'granted' && shown.push(alert)),
    dismissAll: async () => void shown.splice(0),
    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
  };
}

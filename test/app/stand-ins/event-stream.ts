/** A stream that stays silent until a test speaks for the server: `emit({ topic, id })`. */
export function fakeEventStream() {
  const listeners = new Set();
  return {
    listeners,
    listen: (request) =>
      new Promise((resolve) => {
        listeners.add(request);
        request.signal.addEventListener('abort', () => resolve(listeners.delete(request)));
      }),
    open: () => listeners.forEach((request) => request.onOpen()),
    emit: (event) => listeners.forEach((request) => request.onEvent(event)),
  };
}

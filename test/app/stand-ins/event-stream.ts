export const fakeEventStream = () => ({});

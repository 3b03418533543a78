export const fakeNotifier = () => ({});

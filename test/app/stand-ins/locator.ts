export const fakeLocator = () => ({});

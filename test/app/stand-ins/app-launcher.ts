export const fakeAppLauncher = () => ({});

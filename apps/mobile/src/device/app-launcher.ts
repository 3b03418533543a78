export type AppLauncher = object;

export const deviceAppLauncher: AppLauncher = {};

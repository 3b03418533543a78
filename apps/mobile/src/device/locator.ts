export type Locator = object;

export const deviceLocator: Locator = {};

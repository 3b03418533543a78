export type WatchOtherTabs = (
  onWrite: (key: string, value: string | null) => void,
  signal: AbortSignal,
) => void;

/** A phone runs the app once, so nothing else writes to its storage. */
export const watchOtherTabs: WatchOtherTabs = () => {};

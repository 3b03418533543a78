/** Does nothing: a browser's Back always follows its history. */
export function useBackOverride(): void {}

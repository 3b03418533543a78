/** An installed app carries its code with it, so it starts offline as it is. */
export function prepareOfflineStart(): void {}

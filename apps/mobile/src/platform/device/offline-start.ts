/** An installed app already holds all of its code. */
export function enableOfflineStart(): void {}

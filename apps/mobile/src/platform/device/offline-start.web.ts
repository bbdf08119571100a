/** Browsers offer service workers only over HTTPS or on localhost, and may refuse them in private mode. */
export function enableOfflineStart(): void {
  if ('serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

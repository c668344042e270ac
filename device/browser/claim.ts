/**
 * Makes this tab the only one that writes, and asks the browser never to evict the data. The newest
 * tab wins, so that a forgotten one cannot lock anyone out.
 */
export async function claimBrowserStorage(onLost: () => void): Promise<void> {
  // Plain http, which only a dev server opened over Wi-Fi uses, has neither API.
  if (!isSecureContext) {
    return;
  }
  // WebKit on Linux cannot be asked.
  void navigator.storage?.persist();
  await new Promise<void>((claimed) => {
    navigator.locks
      .request("sayable", { steal: true }, () => new Promise(() => claimed()))
      .catch(onLost);
  });
}

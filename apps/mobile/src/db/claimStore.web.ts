import type { ClaimStore } from './claimStore';

const NAME = 'emberseal-store';
const ASK_EVERY_MS = 500;

/** One tab holds the store at a time. The newest asks for it, and the holder hands it over. */
export const claimStore: ClaimStore = (giveUp) =>
  new Promise((claimed, failed) => {
    const tabs = new BroadcastChannel(NAME);
    const ask = () => tabs.postMessage('wanted');
    const asking = setInterval(ask, ASK_EVERY_MS);
    ask();

    const hold = async () => {
      clearInterval(asking);
      claimed();
      await new Promise((asked) => tabs.addEventListener('message', asked, { once: true }));
      tabs.close();
      await giveUp();
    };
    navigator.locks.request(NAME, hold).catch(failed);
    // Without this, a browser that is short of space may evict unsent work.
    void navigator.storage.persist();
  });

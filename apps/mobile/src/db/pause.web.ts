/** A browser holds a hidden tab's timers back by up to a minute, but never its messages. */
export const pause = (milliseconds = 0) =>
  new Promise<void>((resolve) => {
    if (milliseconds > 0) return void setTimeout(resolve, milliseconds);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

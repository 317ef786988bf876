/** Makes the page's timers and its monotonic clock run so many times faster. Call it before `launch`. */
export const hurry = (page, times) =>
  page.addInitScript((factor) => {
    for (const name of ['setTimeout', 'setInterval']) {
      const schedule = window[name];
      window[name] = (task, ms = 0, ...rest) => schedule(task, ms / factor, ...rest);
    }
    const now = performance.now.bind(performance);
    performance.now = () => now() * factor;
    const nextFrame = requestAnimationFrame;
    window.requestAnimationFrame = (draw) => nextFrame((at) => draw(at * factor));
  }, times);

interface Timer {
  remaining: number;
  callback: () => void;
}

export type TestClock = ReturnType<typeof testClock>;

/** A clock that stands still until a test moves it. */
export function testClock(start: Date | string) {
  const timers = new Set<Timer>();
  let now = new Date(start).getTime();

  function pass(milliseconds: number) {
    now += milliseconds;
    for (const timer of timers) timer.remaining -= milliseconds;
  }

  function firstDueWithin(milliseconds: number): Timer | undefined {
    const due = [...timers].filter((timer) => timer.remaining <= milliseconds);
    return due.sort((a, b) => a.remaining - b.remaining)[0];
  }

  return {
    now: () => new Date(now),

    after(milliseconds: number, callback: () => void): () => void {
      const timer = { remaining: Math.max(0, milliseconds), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Lets time pass, firing each timer at its own moment. */
    advance(milliseconds: number) {
      let left = milliseconds;
      for (let timer = firstDueWithin(left); timer; timer = firstDueWithin(left)) {
        left -= timer.remaining;
        pass(timer.remaining);
        timers.delete(timer);
        timer.callback();
      }
      pass(left);
    },

    /** Changes the time and fires no timer, as when the phone has slept or its clock is reset. */
    set(instant: Date | string) {
      now = new Date(instant).getTime();
    },
  };
}

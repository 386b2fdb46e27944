/** Runs work once all earlier work under the same key has ended, whether well or badly. */
export type InTurn = <T>(key: number, work: () => Promise<T>) => Promise<T>;

export function createTurns(): InTurn {
  const lastInLine = new Map<number, Promise<unknown>>();

  return async (key, work) => {
    const turn = Promise.allSettled([lastInLine.get(key)]).then(work);
    lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    }
  };
}

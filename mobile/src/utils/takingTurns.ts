/** Returns a function that runs each piece of work after the one before has ended, well or badly. */
export function takingTurns() {
  let lastTurn: Promise<unknown> = Promise.resolve();

  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const turn = lastTurn.then(work);
    lastTurn = Promise.allSettled([turn]);
    return turn;
  };
}

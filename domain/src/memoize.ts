/** Keeps every result for good, so it is only for pure functions with few different arguments. */
export function memoize<Result extends object>(
  make: (key: string) => Result,
): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    let result = results.get(key);
    if (!result) {
      result = make(key);
      results.set(key, result);
    }
    return result;
  };
}

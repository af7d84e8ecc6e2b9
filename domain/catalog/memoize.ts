/** Returns `compute` with its results cached by argument. The cache is cleared when it reaches `maxSize`. */
export function memoize<Result extends object | string | boolean>(
  compute: (key: string) => Result,
  maxSize: number,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= maxSize) cache.clear();
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}

/** Returns a getter that calls `create` on its first use and keeps the value. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

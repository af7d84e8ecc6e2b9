/** Returns the value of `key` in `map`, after storing the result of `create` if it has none. */
export function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = create();
  map.set(key, value);
  return value;
}

export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) getOrCreate(groups, getKey(value), () => []).push(value);
  return groups;
}

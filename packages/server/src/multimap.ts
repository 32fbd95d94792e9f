/** Appends `value` to the array that `map` holds for `key`. */
export function appendValue<Key, Value>(
  map: Map<Key, Value[]>,
  key: Key,
  value: Value
): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

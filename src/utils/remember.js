/** Makes a value on first need. */
export function once(make) {
  let value;
  return () => (value ??= make());
}

/** Keeps what `make` gives for each key, and starts afresh when it holds `limit` of them. */
export function remember(limit, make) {
  const values = new Map();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= limit) values.clear();
      values.set(key, (value = make(key)));
    }
    return value;
  };
}

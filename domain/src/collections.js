// Node 20 has no Map.groupBy.
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function indexBy(items, getKey) {
  return new Map(items.map(item => [getKey(item), item]));
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function sumField(items, field) {
  return items.reduce((total, item) => total + item[field], 0);
}

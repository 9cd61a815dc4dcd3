import { useEffect, useMemo, useState } from 'react';

const BATCH_INTERVAL_MS = 250;

/**
 * Returns the first `batchSize` items, and one more batch after each interval, so that the first frame does not depend
 * on the length of the list. Once it has returned every item, it returns later additions at once.
 */
export function useIncrementalList<Item>(items: Item[], batchSize: number): Item[] {
  const [itemLimit, setItemLimit] = useState(items.length > batchSize ? batchSize : Infinity);
  const isLastBatchNext = itemLimit + batchSize >= items.length;

  useEffect(() => {
    if (itemLimit === Infinity) return;
    const timer = setTimeout(() => setItemLimit(isLastBatchNext ? Infinity : itemLimit + batchSize), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [itemLimit, isLastBatchNext, batchSize]);

  return useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);
}

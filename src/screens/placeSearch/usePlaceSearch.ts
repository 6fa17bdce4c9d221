import { useEffect, useState } from 'react';
import type { Place } from '../../domain/place';
import { useStore } from '../../state/StoreContext';

export type SearchResult = { status: 'idle' | 'unavailable' } | { status: 'done'; places: Place[] };

const IDLE: SearchResult = { status: 'idle' };

/** Keeps the previous result until the next one arrives, and ignores a result for earlier text. */
export function usePlaceSearch(text: string): SearchResult {
  const { placeSearch } = useStore().services;
  const [result, setResult] = useState<SearchResult>(IDLE);
  const query = text.trim();

  useEffect(() => {
    if (!query) return;
    let isCurrent = true;
    placeSearch.search(query).then(
      (places) => isCurrent && setResult({ status: 'done', places }),
      () => isCurrent && setResult({ status: 'unavailable' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [placeSearch, query]);

  return query ? result : IDLE;
}

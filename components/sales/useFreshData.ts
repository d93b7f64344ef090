import { useState } from 'react';

interface Query<Data> {
  currentData?: Data;
  fulfilledTimeStamp?: number;
}

/** Returns a query's data once it has been fetched since mounting, so that a form never starts from a cached copy. */
export function useFreshData<Data>(query: Query<Data>): Data | undefined {
  const [cachedTimeStamp] = useState(query.fulfilledTimeStamp);
  return query.fulfilledTimeStamp === cachedTimeStamp ? undefined : query.currentData;
}

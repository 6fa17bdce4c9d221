import { useState } from 'react';
import { useStore } from '../../state/StoreContext';
import { refreshForecast } from '../../state/forecastRefresh';
import { updateDeviceLocation } from '../../state/placeSelection';

/** The spinner follows only the user's own pull, so that an automatic refresh does not move the content. */
export function usePullToRefresh() {
  const store = useStore();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh() {
    setRefreshing(true);
    void updateDeviceLocation(store);
    void refreshForecast(store).then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: handleRefresh };
}

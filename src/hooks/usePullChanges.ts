import {useState} from 'react';

import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {pullChanges} from 'data/sync/pullChanges';
import {getErrorMessage} from 'i18n/getErrorMessage';

/** A list's pull-to-refresh props, which fetch what the account's other phones changed. */
export function usePullChanges() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await dispatch(pullChanges()).catch(error =>
      showToast('error', getErrorMessage(error)),
    );
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}

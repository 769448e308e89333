import {addListener} from '@reduxjs/toolkit';
import {showToast} from 'components/Toast';
import {signedOut} from 'data/session/sessionSlice';
import {t} from 'i18n';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

export function useSessionExpiryNotice(): void {
  const dispatch = useDispatch();
  useEffect(() => {
    const registration = addListener({
      actionCreator: signedOut,
      effect({payload}) {
        if (payload.isExpired) {
          showToast('info', t('account.sessionExpired'));
        }
      },
    });
    // The listener middleware returns an unsubscribe function for this action.
    return dispatch(registration) as unknown as () => void;
  }, [dispatch]);
}

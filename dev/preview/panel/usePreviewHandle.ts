import {useAppDispatch} from 'data/hooks';
import {retrySave} from 'data/persistence/retrySave';
import {requestCode, signOut, verifyCode} from 'data/session/authThunks';
import {selectUserId} from 'data/session/sessionSelectors';
import type {RootState} from 'data/store/types';
import {navigationRef} from 'navigation/navigationRef';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {CommonActions} from '@react-navigation/native';
import type {PreviewControls} from '../createPreviewServices';
import type {PreviewHandle} from '../previewHandle';
import {fetchCaughtCodes, findCode} from './caughtCodes';

export function usePreviewHandle(controls: PreviewControls): PreviewHandle {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      ...controls,
      getState: store.getState,
      saveState: () => dispatch(retrySave()),
      navigate: (name, params) =>
        navigationRef.dispatch(CommonActions.navigate(name, params)),
      async signIn(email) {
        if (selectUserId(store.getState())) {
          await dispatch(signOut());
        }
        await dispatch(requestCode(email));
        await dispatch(
          verifyCode(email, findCode(await fetchCaughtCodes(), email)),
        );
      },
    }),
    [controls, dispatch, store],
  );
}

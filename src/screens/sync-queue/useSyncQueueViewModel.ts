import {useAppDispatch, useAppSelector} from 'data/hooks';
import {backoffReset} from 'data/outbox/attemptsSlice';
import {selectQueue} from 'data/outbox/outboxSelectors';
import {discardItem} from 'data/outbox/outboxThunks';
import {selectUserId} from 'data/session/sessionSelectors';
import {useStackNavigation} from 'navigation/hooks';
import {useMemo, useState} from 'react';

export function useSyncQueueViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const queue = useAppSelector(selectQueue);
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const [discard, setDiscard] = useState({key: '', message: ''});
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  // Failed items come first, because only they need the user.
  const entries = useMemo(
    () => [
      ...queue.filter(entry => entry.status === 'failed'),
      ...queue.filter(entry => entry.status !== 'failed'),
    ],
    [queue],
  );

  return {
    entries,
    isSignedIn,
    isDiscardVisible,
    discardMessage: discard.message,
    askToDiscard(key: string, message: string) {
      setDiscard({key, message});
      setIsDiscardVisible(true);
    },
    confirmDiscard: () => dispatch(discardItem(discard.key)),
    closeDiscard: () => setIsDiscardVisible(false),
    retryWaitingItems: () => dispatch(backoffReset()),
    openSignIn: () => navigation.navigate('SignIn'),
    openMyVideos: () => navigation.popTo('Tabs', {screen: 'MyVideos'}),
  };
}

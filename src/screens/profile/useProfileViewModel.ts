import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectCacheEntries} from 'data/media/mediaCacheSlice';
import {clearVideoCache} from 'data/media/videoCache';
import {selectOutboxItems} from 'data/outbox/outboxSelectors';
import {selectUnits, unitsChanged} from 'data/preferences/preferencesSlice';
import {deleteAccount, signOut} from 'data/session/authThunks';
import {refreshProfile} from 'data/session/profileThunks';
import {selectUser} from 'data/session/sessionSelectors';
import {useRequestFeedback} from 'hooks/useRequestFeedback';
import {t} from 'i18n';
import {useEffect} from 'react';
import {useServices} from 'services/ServicesContext';

export function useProfileViewModel() {
  const dispatch = useAppDispatch();
  const {shareSheet} = useServices();
  const {isPending, trackRequest} = useRequestFeedback();
  const user = useAppSelector(selectUser);
  const units = useAppSelector(selectUnits);
  const cacheEntries = useAppSelector(selectCacheEntries);
  const queuedCount = useAppSelector(selectOutboxItems).length;
  const userId = user?.id;

  useEffect(() => {
    if (userId) {
      // Offline, the stored profile stays on screen.
      dispatch(refreshProfile()).catch(() => undefined);
    }
  }, [dispatch, userId]);

  return {
    user,
    units,
    queuedCount,
    isBusy: isPending,
    downloadedBytes: cacheEntries.reduce(
      (total, entry) => total + entry.sizeBytes,
      0,
    ),
    selectUnits: (nextUnits: typeof units) => dispatch(unitsChanged(nextUnits)),
    shareLearnerCode: (code: string) =>
      trackRequest(
        shareSheet.shareText(t('coaching.profile.learnerIdMessage', {code})),
      ),
    clearDownloads: () => trackRequest(dispatch(clearVideoCache())),
    signOut: () => trackRequest(dispatch(signOut())),
    deleteAccount: () =>
      trackRequest(dispatch(deleteAccount()), t('coaching.profile.deleted')),
  };
}

export type ProfileViewModel = ReturnType<typeof useProfileViewModel>;

import {FlashList} from '@shopify/flash-list';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {t} from 'i18n';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {QueueCard} from './QueueCard';
import {styles} from './styles';
import {useSyncQueueViewModel} from './useSyncQueueViewModel';

export function SyncQueueScreen() {
  const model = useSyncQueueViewModel();
  const count = model.entries.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('sync.title')}
          subtitle={count > 0 ? t('sync.itemCount', {count}) : undefined}
        />
      }>
      {!model.isSignedIn && (
        <EmptyState
          icon={CloudOff}
          title={t('sync.signedOutTitle')}
          message={t('sync.signedOutMessage')}
          action={{label: t('common.signIn'), onPress: model.openSignIn}}
        />
      )}
      {model.isSignedIn && count === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
          action={{label: t('sync.emptyAction'), onPress: model.openMyVideos}}
        />
      )}
      {count > 0 && (
        <FlashList
          data={model.entries}
          keyExtractor={entry => entry.key}
          renderItem={({item}) => (
            <QueueCard entry={item} onDiscard={model.askToDiscard} />
          )}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{disabled: true}}
          refreshing={false}
          onRefresh={model.retryWaitingItems}
        />
      )}
      <ConfirmSheet
        isVisible={model.isDiscardVisible}
        title={t('sync.discard.title')}
        message={model.discardMessage}
        confirmLabel={t('sync.discard.action')}
        cancelLabel={t('sync.discard.keep')}
        onConfirm={model.confirmDiscard}
        onClose={model.closeDiscard}
      />
    </Screen>
  );
}

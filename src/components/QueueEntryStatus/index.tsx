import {Button} from 'components/Button';
import {ProgressBar} from 'components/ProgressBar';
import {StatusBadge, type StatusBadgeProps} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {useAppDispatch} from 'data/hooks';
import type {QueueEntry, QueueStatus} from 'data/outbox/outboxSelectors';
import {discardItem, retryItem} from 'data/outbox/outboxThunks';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Film from 'lucide-react-native/icons/film';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {View} from 'react-native';
import {styles} from './styles';

const BADGES: Record<QueueStatus, Omit<StatusBadgeProps, 'label'>> = {
  offline: {icon: CloudOff, tone: 'muted'},
  queued: {icon: Clock, tone: 'muted'},
  preparing: {icon: Film, tone: 'info'},
  sending: {icon: CloudUpload, tone: 'info'},
  retrying: {icon: RotateCw, tone: 'warning'},
  failed: {icon: CircleAlert, tone: 'brand'},
};

/** No retry can finish or cancel a review that the other party has closed or deleted. */
function isReviewGone({operation: {kind}, errorCode}: QueueEntry): boolean {
  return (
    (kind === 'completeReview' || kind === 'cancelReview') &&
    (errorCode === 'review_closed' || errorCode === 'not_found')
  );
}

function RecoveryButton({entry}: {entry: QueueEntry}) {
  const dispatch = useAppDispatch();
  const isFinal = isReviewGone(entry);
  const retryLabel = t(
    entry.status === 'failed' ? 'common.retry' : 'sync.retryNow',
  );
  return (
    <Button
      label={isFinal ? t('sync.dismiss') : retryLabel}
      variant="secondary"
      size="compact"
      onPress={() => dispatch((isFinal ? discardItem : retryItem)(entry.key))}
    />
  );
}

/** The state of one outbox item: its progress, or its reason for waiting and Retry. */
export function QueueEntryStatus({entry}: {entry: QueueEntry}) {
  const {status, progress, errorCode} = entry;
  const isRunning = status === 'preparing' || status === 'sending';
  const hasFailure = status === 'failed' || status === 'retrying';
  const statusText = t(`sync.status.${status}`);
  const percent = Math.floor(progress * 100);
  const label =
    isRunning && percent > 0
      ? t('sync.statusWithPercent', {status: statusText, percent})
      : statusText;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <StatusBadge label={label} {...BADGES[status]} />
      </View>
      {isRunning && (
        <ProgressBar
          label={statusText}
          fraction={percent > 0 ? progress : undefined}
          tone="info"
        />
      )}
      {hasFailure && (
        <View style={styles.row}>
          <Text variant="detail" tone="muted" style={styles.reason}>
            {getErrorMessage(errorCode)}
          </Text>
          <RecoveryButton entry={entry} />
        </View>
      )}
    </View>
  );
}

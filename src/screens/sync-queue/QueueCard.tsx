import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {QueueEntryStatus} from 'components/QueueEntryStatus';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import type {QueueEntry} from 'data/outbox/outboxSelectors';
import {selectVideo} from 'data/videos/videoSelectors';
import {t} from 'i18n';
import {formatRelativeTime} from 'i18n/format';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {describeOperation, getVideoId} from './describeOperation';
import {styles} from './styles';

type Props = {
  entry: QueueEntry;
  onDiscard: (key: string, message: string) => void;
};

export function QueueCard({entry, onDiscard}: Props) {
  const {key, operation, queuedAt} = entry;
  const video = useAppSelector(state =>
    selectVideo(state, getVideoId(operation)),
  );
  const {icon, title, discardMessage} = describeOperation(operation, video);
  const time = formatRelativeTime(queuedAt);

  return (
    <View style={styles.item}>
      <Card>
        <View style={styles.cardContent}>
          <View style={styles.heading}>
            <View style={styles.iconTile}>
              <Icon icon={icon} size={20} />
            </View>
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={2}>
                {video ? `${video.title} · ${time}` : time}
              </Text>
            </View>
            <IconButton
              icon={X}
              tone="muted"
              variant="plain"
              label={t('sync.discard.actionFor', {title})}
              onPress={() => onDiscard(key, discardMessage)}
            />
          </View>
          <QueueEntryStatus entry={entry} />
        </View>
      </Card>
    </View>
  );
}

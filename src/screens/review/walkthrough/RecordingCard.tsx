import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import Square from 'lucide-react-native/icons/square';
import {useEffect, useReducer} from 'react';
import {View} from 'react-native';
import {styles} from './styles';
import type {WalkthroughRecorder} from './useWalkthroughRecorder';

const TIMER_INTERVAL_MS = 250;

export function RecordingCard({recorder}: {recorder: WalkthroughRecorder}) {
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card variant="highlighted">
      <View style={styles.row}>
        <IconButton
          isFilled
          variant="brand"
          icon={Square}
          label={t('reviews.walkthrough.stop')}
          onPress={recorder.stopRecording}
        />
        <View style={styles.body}>
          <Text variant="control" tone="brand">
            {t('reviews.walkthrough.recording')}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('reviews.walkthrough.recordingHint')}
          </Text>
        </View>
        <Text variant="subheading" style={styles.time}>
          {formatDuration(recorder.getPositionMs())}
        </Text>
      </View>
    </Card>
  );
}

import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useSyncExternalStore, type ReactNode} from 'react';
import {View} from 'react-native';
import type {WalkthroughPlayback} from './createWalkthroughPlayback';
import {styles} from './styles';
import {Waveform} from './Waveform';

/** The card shows the position at this resolution, so it does not render on every audio report. */
const DISPLAY_STEP_MS = 250;

type Props = {
  title: string;
  playback: WalkthroughPlayback;
  isRunning: boolean;
  durationMs: number;
  waveform: readonly number[] | undefined;
  trailing?: ReactNode;
};

export function WalkthroughCard({
  title,
  playback,
  isRunning,
  durationMs,
  waveform,
  trailing,
}: Props) {
  const positionMs = useSyncExternalStore(playback.subscribe, () =>
    Math.min(
      durationMs,
      Math.floor(playback.getState().positionMs / DISPLAY_STEP_MS) *
        DISPLAY_STEP_MS,
    ),
  );
  return (
    <Card variant="highlighted">
      <View style={styles.row}>
        <IconButton
          isFilled
          variant="brand"
          icon={isRunning ? Pause : Play}
          label={t(
            isRunning
              ? 'reviews.walkthrough.pause'
              : 'reviews.walkthrough.play',
          )}
          onPress={isRunning ? playback.pause : playback.play}
        />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Text variant="control" numberOfLines={1}>
              {title}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              style={styles.time}>
              {t('reviews.walkthrough.progress', {
                position: formatDuration(positionMs),
                duration: formatDuration(durationMs),
              })}
            </Text>
          </View>
          <Waveform
            levels={waveform}
            positionMs={positionMs}
            durationMs={durationMs}
            onSeek={playback.seek}
          />
        </View>
        {trailing}
      </View>
    </Card>
  );
}

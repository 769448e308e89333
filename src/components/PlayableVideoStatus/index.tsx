import {ActivityIndicator, View} from 'react-native';

import {ErrorState} from 'components/ErrorState';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {getErrorCode} from 'data/api/apiError';
import type {PlayableVideo} from 'hooks/usePlayableVideo';
import {t} from 'i18n';
import {describeMediaError} from 'i18n/describeMediaError';
import {colors} from 'theme';

import {styles} from './styles';

/** The loading and error states of a video. Renders nothing once it is ready. */
export function PlayableVideoStatus({playable}: {playable: PlayableVideo}) {
  if (playable.status === 'ready') {
    return null;
  }
  if (playable.status === 'error') {
    const isDeleted = getErrorCode(playable.error) === 'not_found';
    return (
      <ErrorState
        title={t('media.playable.errorTitle')}
        message={
          isDeleted
            ? t('media.playable.deleted')
            : describeMediaError(playable.error)
        }
        onRetry={playable.retry}
      />
    );
  }
  return (
    <View style={styles.container}>
      {playable.progress === undefined ? (
        <ActivityIndicator
          aria-label={t('media.playable.opening')}
          color={colors.textMuted}
        />
      ) : (
        <View style={styles.download}>
          <Text variant="detail" tone="muted" isCentered>
            {t('media.playable.downloading')}
          </Text>
          <ProgressBar
            label={t('media.playable.downloading')}
            fraction={playable.progress}
          />
        </View>
      )}
    </View>
  );
}

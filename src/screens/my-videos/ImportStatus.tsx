import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';

import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {t} from 'i18n';

import {styles} from './styles';
import type {VideoImport} from './useVideoImport';

export function ImportStatus({videoImport}: {videoImport: VideoImport}) {
  const {progress, failures, dismissFailures} = videoImport;

  if (progress) {
    const {completedCount, fileCount, cancel} = progress;
    const label =
      fileCount > 1
        ? t('media.import.progress', {
            position: completedCount + 1,
            count: fileCount,
          })
        : t('media.import.starting');
    return (
      <View style={styles.notice}>
        <View style={styles.noticeText}>
          <Text variant="control">{label}</Text>
          <ProgressBar
            label={label}
            fraction={fileCount > 1 ? completedCount / fileCount : undefined}
          />
        </View>
        <IconButton
          icon={X}
          label={t('media.import.cancel')}
          onPress={cancel}
        />
      </View>
    );
  }
  if (failures.length === 0) {
    return null;
  }
  return (
    <View role="alert" style={styles.notice}>
      <Icon icon={CircleAlert} tone="brand" />
      <ScrollView
        style={styles.failures}
        contentContainerStyle={styles.failureList}>
        <Text variant="control">
          {t('media.import.failedTitle', {count: failures.length})}
        </Text>
        {failures.map((failure, index) => (
          <Text key={index} variant="caption" tone="muted">
            {failure}
          </Text>
        ))}
      </ScrollView>
      <IconButton
        icon={X}
        label={t('media.import.dismiss')}
        onPress={dismissFailures}
      />
    </View>
  );
}

import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {getCameraFileTitle} from 'data/capture/importCameraFile';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {t} from 'i18n';
import {formatDuration, formatRelativeTime} from 'i18n/format';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';
import type {FileImport} from './useCameraFilesViewModel';

const actions = {
  none: {name: 'import', icon: Download},
  importing: {name: 'pause', icon: Pause},
  paused: {name: 'resume', icon: Download},
  imported: {name: 'play', icon: Play},
} as const;

function ImportStatus({fileImport}: {fileImport: FileImport}) {
  if (fileImport.state === 'imported') {
    return (
      <Text variant="captionStrong" tone="success">
        {t('capture.camera.files.imported')}
      </Text>
    );
  }
  const {state, progress} = fileImport;
  const label = t(`capture.camera.files.${state}`, {
    percent: Math.round(progress * 100),
  });
  const tone = state === 'paused' ? 'warning' : 'info';
  return (
    <>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={progress} tone={tone} />
    </>
  );
}

type Props = {cameraPath: string; fileImport?: FileImport; onPress(): void};

export function CameraFileRow({cameraPath, fileImport, onPress}: Props) {
  const {cameraLink, decodeJpeg} = useServices();
  const {value: details} = useAsyncValue(
    useCallback(
      () => cameraLink.readFileDetails(cameraPath),
      [cameraLink, cameraPath],
    ),
  );
  const {value: thumbnail} = useAsyncValue(
    useCallback(
      () => cameraLink.readThumbnail(cameraPath).then(decodeJpeg),
      [cameraLink, cameraPath, decodeJpeg],
    ),
  );
  const title = getCameraFileTitle(cameraPath);
  const action = actions[fileImport?.state ?? 'none'];

  return (
    <View style={styles.item}>
      <Card>
        <View style={styles.row}>
          <View aria-hidden style={styles.thumbnail}>
            {thumbnail?.render()}
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </Text>
            {details && (
              <Text variant="caption" tone="muted">
                {`${formatDuration(details.durationMs)} · ${formatRelativeTime(details.createdAtMs)}`}
              </Text>
            )}
            {fileImport && <ImportStatus fileImport={fileImport} />}
          </View>
          <IconButton
            icon={action.icon}
            label={t(`capture.camera.files.${action.name}`, {title})}
            onPress={onPress}
          />
        </View>
      </Card>
    </View>
  );
}

import {FlashList} from '@shopify/flash-list';
import {EmptyState} from 'components/EmptyState';
import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Skeleton} from 'components/Skeleton';
import {t} from 'i18n';
import {describeCameraStatus} from 'i18n/describeCameraStatus';
import {describeCameraError} from 'i18n/describeCaptureError';
import Film from 'lucide-react-native/icons/film';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {RefreshControl, View} from 'react-native';
import {colors} from 'theme';
import {CameraFileRow} from './CameraFileRow';
import {styles} from './styles';
import {useCameraFilesViewModel} from './useCameraFilesViewModel';

const SKELETON_ROW_COUNT = 4;

export function CameraFilesScreen() {
  const {status, files, imports, advanceImport, openConnectedCamera} =
    useCameraFilesViewModel();

  const subtitle = files.value
    ? t('capture.camera.files.count', {count: files.value.length})
    : describeCameraStatus(status);

  const header = (
    <ScreenHeader title={t('capture.camera.files.title')} subtitle={subtitle} />
  );

  if (status.state === 'disconnected' || status.state === 'error') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={WifiOff}
          title={describeCameraStatus(status)}
          message={t('capture.camera.files.reconnect')}
          action={{
            label: t('capture.camera.find'),
            onPress: openConnectedCamera,
          }}
        />
      </Screen>
    );
  }

  function renderPlaceholder() {
    if (files.error) {
      return (
        <ErrorState
          isInline
          message={describeCameraError(files.error)}
          onRetry={files.reload}
        />
      );
    }
    if (files.value) {
      return (
        <EmptyState
          isInline
          icon={Film}
          title={t('capture.camera.files.emptyTitle')}
          message={t('capture.camera.files.emptyMessage')}
        />
      );
    }
    return (
      <View style={styles.skeletons}>
        {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
          <Skeleton key={index} height={88} corner="lg" />
        ))}
      </View>
    );
  }

  return (
    <Screen header={header}>
      <FlashList
        data={files.value ?? []}
        extraData={imports}
        keyExtractor={cameraPath => cameraPath}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={
          <RefreshControl
            refreshing={files.isLoading && files.value !== undefined}
            tintColor={colors.textMuted}
            onRefresh={files.reload}
          />
        }
        renderItem={({item: cameraPath}) => (
          <CameraFileRow
            cameraPath={cameraPath}
            fileImport={imports[cameraPath]}
            onPress={() => advanceImport(cameraPath)}
          />
        )}
      />
    </Screen>
  );
}

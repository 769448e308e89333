import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {PermissionNotice} from 'components/PermissionNotice';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {t} from 'i18n';
import {describeCameraStatus} from 'i18n/describeCameraStatus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Video from 'lucide-react-native/icons/video';
import {CameraStatusCard} from './CameraStatusCard';
import {NearbyCameras} from './NearbyCameras';
import {useConnectedCameraViewModel} from './useConnectedCameraViewModel';
import {WifiGuide} from './WifiGuide';

export function ConnectedCameraScreen() {
  const viewModel = useConnectedCameraViewModel();
  const {status} = viewModel;
  const header = (
    <ScreenHeader
      title={t('capture.camera.title')}
      subtitle={describeCameraStatus(status)}
    />
  );

  if (viewModel.isLocalNetworkDenied) {
    return (
      <Screen header={header}>
        <PermissionNotice name="localNetwork" />
      </Screen>
    );
  }

  if (status.state === 'live') {
    return (
      <Screen header={header} isScrollable>
        <CameraStatusCard status={status} />
        <Button
          icon={Video}
          label={t('capture.camera.liveView')}
          onPress={viewModel.openLiveView}
        />
        <Button
          variant="secondary"
          icon={FolderOpen}
          label={t('capture.camera.files.title')}
          onPress={viewModel.openFiles}
        />
        <Button
          variant="text"
          label={t('capture.camera.disconnect')}
          onPress={viewModel.disconnect}
        />
      </Screen>
    );
  }

  const isJoining = status.state === 'connecting';
  return (
    <Screen header={header} isScrollable>
      <WifiGuide />
      <NearbyCameras
        scan={viewModel.scan}
        isJoining={isJoining}
        onJoin={viewModel.join}
      />
      {status.state !== 'disconnected' && <CameraStatusCard status={status} />}
      <FormTextField
        control={viewModel.form.control}
        name="address"
        label={t('capture.camera.address.label')}
        hint={t('capture.camera.address.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={() => viewModel.joinTypedAddress()}
      />
      <Button
        variant="secondary"
        label={t('capture.camera.join')}
        isLoading={isJoining}
        onPress={viewModel.joinTypedAddress}
      />
    </Screen>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import {captureSettingsChanged} from 'data/capture/captureSlice';
import {useAppDispatch} from 'data/hooks';
import {
  parseCameraAddress,
  type CameraAddress,
} from 'features/connected-camera/cameraAddress';
import {getCameraErrorCode} from 'features/connected-camera/cameraError';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useCameraStatus} from 'hooks/useCameraStatus';
import {useIsForeground} from 'hooks/useIsForeground';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useForm} from 'react-hook-form';
import {useServices} from 'services/ServicesContext';
import {z} from 'zod';

const resolver = zodResolver(
  z.object({
    address: z
      .string()
      .transform(parseCameraAddress)
      .pipe(
        z.object(
          {host: z.string(), port: z.number()},
          {error: () => t('capture.camera.address.invalid')},
        ),
      ),
  }),
);

export function useConnectedCameraViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {cameraLink} = useServices();
  const status = useCameraStatus();
  const form = useForm({resolver, defaultValues: {address: ''}});
  // A return from the Wi-Fi settings starts a new scan.
  const shouldScan = useIsForeground() && status.state !== 'live';
  const scan = useAsyncValue(shouldScan ? cameraLink.scan : null);

  async function join(address: CameraAddress): Promise<void> {
    await cameraLink.join(address);
    if (cameraLink.getStatus().state === 'live') {
      dispatch(captureSettingsChanged({cameraAddress: address}));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return {
    status,
    scan,
    form,
    isLocalNetworkDenied:
      getCameraErrorCode(scan.error) === 'localNetworkDenied',
    join,
    joinTypedAddress: form.handleSubmit(({address}) => join(address)),
    openLiveView: () => navigation.goBack(),
    openFiles: () => navigation.navigate('CameraFiles'),
    disconnect() {
      dispatch(captureSettingsChanged({cameraAddress: null}));
      cameraLink.leave();
    },
  };
}

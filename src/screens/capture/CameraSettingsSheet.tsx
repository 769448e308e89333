import {ChipRow} from 'components/ChipRow';
import {ErrorState} from 'components/ErrorState';
import {Sheet} from 'components/Sheet';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {t} from 'i18n';
import {describeCameraError} from 'i18n/describeCaptureError';
import {useState} from 'react';
import {View} from 'react-native';
import type {CameraSetting} from 'services/camera-link/CameraLink';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';

const SKELETON_ROW_COUNT = 4;

type RowProps = {
  setting: CameraSetting;
  errorMessage?: string;
  onChange(value: string): void;
};

function SettingRow({setting, errorMessage, onChange}: RowProps) {
  const label = t(`capture.camera.settings.${setting.name}`);
  return (
    <View style={styles.setting}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {setting.isReadOnly ? (
        <Text variant="detail">
          {t('capture.camera.settings.locked', {value: setting.value})}
        </Text>
      ) : (
        <ChipRow
          layout="wrap"
          label={label}
          options={setting.options.map(value => ({value, label: value}))}
          value={setting.value}
          onChange={onChange}
        />
      )}
      {errorMessage ? (
        <Text role="alert" variant="caption" tone="brand">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

function SettingList() {
  const {cameraLink} = useServices();
  const settings = useAsyncValue(cameraLink.readSettings);
  const [failure, setFailure] = useState<{key: string; message: string}>();

  async function changeSetting(key: string, value: string): Promise<void> {
    setFailure(undefined);
    await cameraLink
      .writeSetting(key, value)
      .catch(error => setFailure({key, message: describeCameraError(error)}));
    // Settings depend on each other, so all are read again.
    settings.reload();
  }

  if (settings.error) {
    return (
      <ErrorState
        isInline
        message={describeCameraError(settings.error)}
        onRetry={settings.reload}
      />
    );
  }
  if (!settings.value) {
    return Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
      <Skeleton key={index} height={56} corner="lg" />
    ));
  }
  if (settings.value.length === 0) {
    return <Text tone="muted">{t('capture.camera.settings.none')}</Text>;
  }
  return settings.value.map(setting => (
    <SettingRow
      key={setting.name}
      setting={setting}
      errorMessage={failure?.key === setting.key ? failure.message : undefined}
      onChange={value => changeSetting(setting.key, value)}
    />
  ));
}

export function CameraSettingsSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose(): void;
}) {
  return (
    <Sheet
      isVisible={isVisible}
      title={t('capture.camera.settings.title')}
      onClose={onClose}>
      <SettingList />
    </Sheet>
  );
}

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {PermissionNotice} from 'components/PermissionNotice';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {describeCameraStatus} from 'i18n/describeCameraStatus';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import type {CameraStatus} from 'services/camera-link/CameraLink';
import {colors} from 'theme';
import {styles} from './styles';

type Props = {
  status: CameraStatus;
  /** For half of a split view. */
  isCompact: boolean;
  onFind(): void;
  onRejoin?: () => void;
};

function describeProblem(status: CameraStatus): string | null {
  if (status.state === 'error') {
    return t(`capture.camera.errors.${status.code}`);
  }
  return status.state === 'disconnected' && status.lostCamera
    ? t('capture.camera.lostMessage')
    : null;
}

/** Takes the place of the live view while the connected camera is not live. */
export function CameraNotice({status, isCompact, onFind, onRejoin}: Props) {
  if (status.state === 'connecting') {
    return (
      <View role="status" style={styles.notice}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
        <Text tone="muted">{describeCameraStatus(status)}</Text>
      </View>
    );
  }
  if (status.state === 'error' && status.code === 'localNetworkDenied') {
    return <PermissionNotice name="localNetwork" />;
  }

  const problem = describeProblem(status);
  const title = problem
    ? describeCameraStatus(status)
    : t('capture.camera.intro.title');
  const message = problem ?? t('capture.camera.intro.message');
  const findAction = {label: t('capture.camera.find'), onPress: onFind};
  const rejoinAction =
    problem && onRejoin
      ? {label: t('capture.camera.reconnect'), onPress: onRejoin}
      : undefined;

  if (!isCompact) {
    return (
      <EmptyState
        icon={problem ? WifiOff : Video}
        title={title}
        message={message}
        action={rejoinAction ?? findAction}
        secondaryAction={rejoinAction && findAction}
      />
    );
  }
  return (
    <ScrollView
      style={styles.compactNotice}
      contentContainerStyle={styles.notice}>
      <Text role="heading" variant="subheading" isCentered>
        {title}
      </Text>
      <Text variant="detail" tone="muted" isCentered>
        {message}
      </Text>
      <View style={styles.noticeActions}>
        {rejoinAction && (
          <Button size="compact" variant="secondary" {...rejoinAction} />
        )}
        <Button size="compact" variant="secondary" {...findAction} />
      </View>
    </ScrollView>
  );
}

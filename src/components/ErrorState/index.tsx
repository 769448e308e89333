import {EmptyState} from 'components/EmptyState';
import {t} from 'i18n';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

type Props = {
  title?: string;
  message: string;
  onRetry: () => void;
  isInline?: boolean;
};

export function ErrorState({
  title = t('common.errorTitle'),
  message,
  onRetry,
  isInline,
}: Props) {
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      message={message}
      isInline={isInline}
      action={{label: t('common.retry'), icon: RotateCw, onPress: onRetry}}
    />
  );
}

import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import {Text} from 'components/Text';
import {t} from 'i18n';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Calls `onClose`, and `onConfirm` once the sheet is hidden. Keep it mounted until then. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
}: Props) {
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={runPendingAction}>
      <Text tone="muted">{message}</Text>
      <Button label={confirmLabel} onPress={() => deferAction(onConfirm)} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}

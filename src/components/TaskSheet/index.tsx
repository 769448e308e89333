import {Button} from 'components/Button';
import {ProgressBar} from 'components/ProgressBar';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';

export type TaskSheetProps = {
  isVisible: boolean;
  title: string;
  fraction?: number;
  onCancel: () => void;
  onHidden: () => void;
};

/** Shows the progress of a task that `useMediaTask` runs. */
export function TaskSheet({
  title,
  fraction,
  onCancel,
  ...props
}: TaskSheetProps) {
  return (
    <Sheet {...props} title={title} onClose={onCancel}>
      <ProgressBar label={title} fraction={fraction} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Sheet>
  );
}

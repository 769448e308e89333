import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import type {Coach} from 'data/api/coachesApi';
import {t} from 'i18n';
import {CoachSearch} from './CoachSearch';

type Props = {
  isVisible: boolean;
  onPick: (coach: Coach) => void;
  onClose: () => void;
};

/** Searches the public coaches. Calls `onPick` once the sheet is hidden. */
export function CoachSearchSheet({isVisible, onPick, onClose}: Props) {
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  return (
    <Sheet
      variant="list"
      isVisible={isVisible}
      title={t('reviews.submit.findCoach')}
      onClose={onClose}
      onHidden={runPendingAction}>
      <CoachSearch onPick={coach => deferAction(() => onPick(coach))} />
    </Sheet>
  );
}

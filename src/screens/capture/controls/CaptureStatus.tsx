import {Chip} from 'components/Chip';
import {t} from 'i18n';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {RecordingTimer} from './RecordingTimer';
import {StatusPill} from './StatusPill';

const COUNTDOWN_OPTIONS_SECONDS = [0, 3, 10];
const phaseTones = {
  looking: 'warning',
  ready: 'success',
  saving: 'info',
} as const;

/** What the capture is doing, or the countdown setting while it does nothing. */
export function CaptureStatus({
  viewModel,
  isOverPicture,
}: {
  viewModel: CaptureViewModel;
  isOverPicture: boolean;
}) {
  const {state, copyProgress} = viewModel.recording;
  if (state.phase === 'recording') {
    return <RecordingTimer startedAtMs={state.startedAtMs} />;
  }
  if (state.phase === 'saving') {
    const label =
      copyProgress === null
        ? t('capture.saving')
        : t('capture.copying', {percent: Math.round(copyProgress * 100)});
    return <StatusPill dotTone="info" label={label} />;
  }
  const {region, phase} = viewModel.ballWatch;
  if (region) {
    return (
      <StatusPill
        dotTone={phaseTones[phase]}
        label={t(`capture.phases.${phase}`)}
      />
    );
  }
  if (viewModel.isBusy || viewModel.isAutoOn) {
    return null;
  }

  const seconds = viewModel.settings.countdownSeconds;
  const nextSeconds =
    COUNTDOWN_OPTIONS_SECONDS.find(option => option > seconds) ?? 0;
  return (
    <Chip
      variant={isOverPicture ? 'scrim' : 'menu'}
      icon={seconds > 0 ? Timer : TimerOff}
      label={
        seconds > 0
          ? t('capture.countdown', {seconds})
          : t('capture.countdownOff')
      }
      onPress={() => viewModel.changeSettings({countdownSeconds: nextSeconds})}
    />
  );
}

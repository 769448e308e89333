import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import {useEffect, useState} from 'react';
import {StatusPill} from './StatusPill';

const TICK_INTERVAL_MS = 200;

export function RecordingTimer({startedAtMs}: {startedAtMs: number}) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAtMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAtMs]);

  const duration = formatDuration(elapsedSeconds * 1000);
  return (
    <StatusPill
      role="timer"
      dotTone="brand"
      label={duration}
      accessibilityLabel={t('capture.recordingFor', {duration})}
    />
  );
}

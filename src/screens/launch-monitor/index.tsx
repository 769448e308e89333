import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectPairedDevice} from 'data/monitor/monitorSlice';
import {t} from 'i18n';
import {MonitorSearch} from './MonitorSearch';
import {PairedMonitor} from './PairedMonitor';

export function LaunchMonitorScreen() {
  const device = useAppSelector(selectPairedDevice);
  return (
    <Screen header={<ScreenHeader title={t('shots.pairing.title')} />}>
      {device ? <PairedMonitor device={device} /> : <MonitorSearch />}
    </Screen>
  );
}

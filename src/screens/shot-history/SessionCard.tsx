import {Card} from 'components/Card';
import {Numeral} from 'components/Numeral';
import {StatusBadge, type StatusBadgeProps} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectUnitSet} from 'data/monitor/monitorSelectors';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import {listClubs} from 'features/shots/historyFilter';
import {findMaximum} from 'features/shots/statistics';
import {t} from 'i18n';
import {formatClub, formatReading, formatSessionTime} from 'i18n/formatShots';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {View} from 'react-native';
import {styles} from './styles';

function getBackupBadge({ownerId, syncState}: ShotSession): StatusBadgeProps {
  if (ownerId === null) {
    return {label: t('media.status.local'), icon: Smartphone, tone: 'muted'};
  }
  switch (syncState) {
    case 'synced':
      return {
        label: t('media.status.synced'),
        icon: CloudCheck,
        tone: 'success',
      };
    case 'failed':
      return {label: t('media.status.failed'), icon: CloudAlert, tone: 'brand'};
    default:
      return {label: t('media.status.queued'), icon: Clock, tone: 'warning'};
  }
}

export function SessionCard({
  session,
  onPress,
}: {
  session: ShotSession;
  onPress: () => void;
}) {
  const units = useAppSelector(selectUnitSet);
  const {startedAt, shots} = session;
  const clubNames = listClubs(shots).map(formatClub).join(', ');
  return (
    <View style={styles.cardSpacing}>
      <Card onPress={onPress}>
        <View style={styles.cardRow}>
          <View style={styles.cardTexts}>
            <Text variant="bodyStrong">{formatSessionTime(startedAt)}</Text>
            <Text variant="detail" tone="muted" numberOfLines={2}>
              {`${t('shots.shotCount', {count: shots.length})} · ${clubNames}`}
            </Text>
            <StatusBadge {...getBackupBadge(session)} />
          </View>
          <View style={styles.cardNumber}>
            <Text variant="label" tone="muted">
              {t('shots.history.longest')}
            </Text>
            <Numeral
              variant="title"
              reading={formatReading(
                'carry',
                findMaximum(shots, 'carry'),
                units,
              )}
            />
          </View>
        </View>
      </Card>
    </View>
  );
}

import {Card} from 'components/Card';
import {ChipRow} from 'components/ChipRow';
import {ClubCarries} from 'components/ClubCarries';
import {QueueEntryStatus} from 'components/QueueEntryStatus';
import {ShotTiles} from 'components/ShotTiles';
import {Text} from 'components/Text';
import {calculateMean} from 'features/shots/statistics';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';
import {View} from 'react-native';
import {DispersionPlot} from './DispersionPlot';
import {styles} from './styles';
import type {ShotSessionViewModel} from './useShotSessionViewModel';

export function SessionOverview({
  viewModel,
}: {
  viewModel: ShotSessionViewModel;
}) {
  const {clubs, shots, clubStatistics, queueEntry} = viewModel;
  const clubOptions = [
    {value: null, label: t('shots.history.allClubs')},
    ...clubs.map(club => ({value: club, label: formatClub(club)})),
  ];
  // An average over different clubs describes none of them.
  const hasOneClub = clubStatistics.length === 1;
  return (
    <View style={styles.overview}>
      {queueEntry && <QueueEntryStatus entry={queueEntry} />}
      {clubs.length > 1 && (
        <View style={styles.edgeToEdge}>
          <ChipRow
            label={t('shots.club')}
            options={clubOptions}
            value={viewModel.club}
            onChange={viewModel.setClub}
          />
        </View>
      )}
      <Card variant="highlighted">
        <Text role="heading" variant="label" tone="muted">
          {t('shots.session.dispersion')}
        </Text>
        <DispersionPlot shots={shots} />
      </Card>
      <ClubCarries statistics={clubStatistics} />
      {hasOneClub && (
        <View style={styles.section}>
          <Text role="heading" variant="label" tone="muted">
            {t('shots.session.averages')}
          </Text>
          <ShotTiles getSiValue={metric => calculateMean(shots, metric)} />
        </View>
      )}
      <Text role="heading" variant="label" tone="muted">
        {t('shots.session.shots')}
      </Text>
    </View>
  );
}

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/hooks';
import {
  selectUnitSet,
  selectVideosByShotId,
} from 'data/monitor/monitorSelectors';
import type {Shot} from 'features/shots/types';
import {t} from 'i18n';
import {formatClub, formatShotReading} from 'i18n/formatShots';
import Film from 'lucide-react-native/icons/film';
import {styles} from './styles';

/** `number` counts from 1 within the session. */
export type NumberedShot = {number: number; shot: Shot};

export function getShotTitle({number, shot}: NumberedShot): string {
  return t('shots.shot.title', {number, club: formatClub(shot.club)});
}

export function ShotRow({
  item,
  onPress,
}: {
  item: NumberedShot;
  onPress: () => void;
}) {
  const {number, shot} = item;
  const units = useAppSelector(selectUnitSet);
  const hasVideo = useAppSelector(state =>
    selectVideosByShotId(state).has(shot.id),
  );
  const spin = formatShotReading('spin', shot, units);
  const carry = formatShotReading('carry', shot, units);
  const label = [
    getShotTitle(item),
    carry.description,
    spin.description,
    ...(hasVideo ? [t('shots.shot.hasVideo')] : []),
  ].join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Text tone="muted" style={styles.number}>
        {number}
      </Text>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.club}>
        {formatClub(shot.club)}
      </Text>
      {hasVideo && <Icon icon={Film} size={16} tone="brand" />}
      <Text variant="detail" tone="muted">
        {spin.text}
      </Text>
      <Text variant="bodyStrong" style={styles.carry}>
        {carry.text}
      </Text>
    </Touchable>
  );
}

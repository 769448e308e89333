import {Text} from 'components/Text';
import {listLandings} from 'features/shots/dispersion';
import {listClubs} from 'features/shots/historyFilter';
import type {Shot} from 'features/shots/types';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';
import {View} from 'react-native';
import {colors} from 'theme';
import {DispersionGraphics} from './DispersionGraphics';
import {styles} from './styles';

/** The colours repeat after five clubs, whose landing areas are far apart. */
const CLUB_COLORS = [
  colors.trace,
  colors.info,
  colors.success,
  colors.warning,
  colors.text,
];

export function DispersionPlot({shots}: {shots: Shot[]}) {
  const [size, onLayout] = useLayoutSize();
  const landings = listLandings(shots);
  const clubs = listClubs(landings);
  const getClubColor = (club: string) =>
    CLUB_COLORS[clubs.indexOf(club) % CLUB_COLORS.length];

  if (landings.length === 0) {
    return <Text tone="muted">{t('shots.session.noDispersion')}</Text>;
  }
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('shots.session.dispersionLabel', {
          count: landings.length,
        })}
        onLayout={onLayout}
        style={styles.plot}>
        {size && (
          <DispersionGraphics
            landings={landings}
            size={size}
            getClubColor={getClubColor}
          />
        )}
      </View>
      <View style={styles.legend}>
        {clubs.map(club => (
          <View key={club} style={styles.legendItem}>
            <View
              style={[styles.swatch, {backgroundColor: getClubColor(club)}]}
            />
            <Text variant="caption">{formatClub(club)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

import {ActionSheet} from 'components/ActionSheet';
import {Chip} from 'components/Chip';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import dayjs from 'dayjs';
import {
  listClubs,
  listMonths,
  listShots,
  type HistoryFilter,
  type Period,
} from 'features/shots/historyFilter';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

const RECENT_DAY_COUNTS = [1, 7, 30];

function listPeriods(sessions: ShotSession[]): Period[] {
  return [
    {kind: 'all'},
    ...RECENT_DAY_COUNTS.map(dayCount => ({kind: 'recent', dayCount}) as const),
    ...listMonths(sessions).map(month => ({kind: 'month', month}) as const),
  ];
}

function formatPeriod(period: Period): string {
  switch (period.kind) {
    case 'all':
      return t('shots.history.allTime');
    case 'recent':
      return t('shots.history.recentDays', {count: period.dayCount});
    case 'month':
      return dayjs(`${period.month}-01`).format('MMMM YYYY');
  }
}

function formatClubOption(club: string | null): string {
  return club === null ? t('shots.history.allClubs') : formatClub(club);
}

type Props = {
  sessions: ShotSession[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
};

export function HistoryFilters({sessions, filter, onChange}: Props) {
  const [visibleSheet, setVisibleSheet] = useState<'period' | 'club' | null>(
    null,
  );
  const periods = useMemo(() => listPeriods(sessions), [sessions]);
  const clubs = useMemo(
    () => [null, ...listClubs(listShots(sessions))],
    [sessions],
  );
  const periodLabel = formatPeriod(filter.period);
  const clubLabel = formatClubOption(filter.club);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <View style={styles.filters}>
      <Chip
        variant="menu"
        icon={Calendar}
        trailingIcon={ChevronDown}
        label={periodLabel}
        accessibilityLabel={t('shots.history.dateWithValue', {
          period: periodLabel,
        })}
        isSelected={filter.period.kind !== 'all'}
        onPress={() => setVisibleSheet('period')}
      />
      <Chip
        variant="menu"
        trailingIcon={ChevronDown}
        label={clubLabel}
        accessibilityLabel={t('shots.clubWithValue', {club: clubLabel})}
        isSelected={filter.club !== null}
        onPress={() => setVisibleSheet('club')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'period'}
        title={t('shots.history.date')}
        actions={periods.map(period => ({
          label: formatPeriod(period),
          isSelected: formatPeriod(period) === periodLabel,
          onPress: () => onChange({...filter, period}),
        }))}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={visibleSheet === 'club'}
        title={t('shots.club')}
        actions={clubs.map(club => ({
          label: formatClubOption(club),
          isSelected: club === filter.club,
          onPress: () => onChange({...filter, club}),
        }))}
        onClose={closeSheet}
      />
    </View>
  );
}

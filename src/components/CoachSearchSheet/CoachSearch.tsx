import {Avatar} from 'components/Avatar';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Skeleton} from 'components/Skeleton';
import {TextField} from 'components/TextField';
import {getPageItems} from 'data/api/api';
import {useSearchCoachesInfiniteQuery, type Coach} from 'data/api/coachesApi';
import {useDebouncedValue} from 'hooks/useDebouncedValue';
import {t} from 'i18n';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

const maxQueryLength = 60;

export function CoachSearch({onPick}: {onPick: (coach: Coach) => void}) {
  const [searchText, setSearchText] = useState('');
  const query = useSearchCoachesInfiniteQuery(
    useDebouncedValue(searchText.trim()),
  );
  return (
    <>
      <View style={styles.block}>
        <TextField
          label={t('reviews.submit.searchLabel')}
          value={searchText}
          autoCorrect={false}
          inputMode="search"
          maxLength={maxQueryLength}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={query}
        items={getPageItems(query.currentData)}
        keyExtractor={coach => coach.id}
        renderItem={({item: coach}) => (
          <ListRow
            hasChevron
            title={coach.nickname}
            detail={t('reviews.submit.yearsCoaching', {
              count: coach.yearsCoaching,
            })}
            leading={
              <Avatar nickname={coach.nickname} imageUrl={coach.avatarUrl} />
            }
            onPress={() => onPick(coach)}
          />
        )}
        skeleton={
          <View style={styles.block}>
            <Skeleton height={44} />
            <Skeleton height={44} />
          </View>
        }
        emptyState={
          <EmptyState
            isInline
            icon={Search}
            title={t('reviews.submit.noCoachTitle')}
            message={t('reviews.submit.noCoachMessage')}
          />
        }
      />
    </>
  );
}

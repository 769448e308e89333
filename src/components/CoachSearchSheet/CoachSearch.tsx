import {Avatar} from 'components/Avatar';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {RowListSkeleton} from 'components/RowListSkeleton';
import {SearchField} from 'components/SearchField';
import {getPageItems} from 'data/api/api';
import {useSearchCoachesInfiniteQuery, type Coach} from 'data/api/coachesApi';
import {t} from 'i18n';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';

export function CoachSearch({onPick}: {onPick: (coach: Coach) => void}) {
  const [searchText, setSearchText] = useState('');
  const query = useSearchCoachesInfiniteQuery(searchText);
  return (
    <>
      <SearchField
        label={t('reviews.submit.searchLabel')}
        onSearch={setSearchText}
      />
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
        skeleton={<RowListSkeleton />}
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

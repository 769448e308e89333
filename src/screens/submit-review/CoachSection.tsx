import {Avatar} from 'components/Avatar';
import {CoachSearchSheet} from 'components/CoachSearchSheet';
import {ListRow} from 'components/ListRow';
import {RowListSkeleton} from 'components/RowListSkeleton';
import {Section} from 'components/Section';
import {t} from 'i18n';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import type {CoachChoice} from './useCoachChoice';

type Props = {choice: CoachChoice; isErrorVisible: boolean};

export function CoachSection({choice, isErrorVisible}: Props) {
  const [isSearching, setIsSearching] = useState(false);
  const isMissing = isErrorVisible && !choice.selectedCoach;
  return (
    <Section
      title={t('reviews.submit.coach')}
      errorMessage={isMissing ? t('reviews.submit.coachRequired') : undefined}>
      {choice.isLoading && <RowListSkeleton rowCount={1} />}
      {choice.coaches.map(coach => (
        <ListRow
          key={coach.id}
          title={coach.nickname}
          detail={
            choice.isLinked(coach)
              ? t('reviews.submit.yourCoach')
              : t('reviews.submit.yearsCoaching', {
                  count: coach.yearsCoaching ?? 0,
                })
          }
          leading={
            <Avatar nickname={coach.nickname} imageUrl={coach.avatarUrl} />
          }
          isSelected={coach.id === choice.selectedCoach?.id}
          onPress={() => choice.selectCoach(coach)}
        />
      ))}
      <ListRow
        hasChevron
        icon={Search}
        title={t('reviews.submit.findCoach')}
        onPress={() => setIsSearching(true)}
      />
      <CoachSearchSheet
        isVisible={isSearching}
        onPick={choice.selectCoach}
        onClose={() => setIsSearching(false)}
      />
    </Section>
  );
}

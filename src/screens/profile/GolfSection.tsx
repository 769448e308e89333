import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import type {User} from 'data/session/sessionSlice';
import {useCoachingRequestCount} from 'hooks/useCoachingRequestCount';
import {t} from 'i18n';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Users from 'lucide-react-native/icons/users';
import {useStackNavigation} from 'navigation/hooks';

export function GolfSection({user}: {user: User | null}) {
  const navigation = useStackNavigation();
  const requestCount = useCoachingRequestCount();
  return (
    <Section title={t('coaching.profile.golfSection')}>
      <ListRow
        hasChevron
        icon={Images}
        title={t('coaching.profile.savedImages')}
        onPress={() => navigation.navigate('SavedImages')}
      />
      {user && (
        <ListRow
          hasChevron
          icon={MessageSquareText}
          title={t('coaching.profile.myReviews')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Reviews'})}
        />
      )}
      {user?.role === 'learner' && (
        <ListRow
          hasChevron
          icon={GraduationCap}
          title={t('coaching.myCoach.title')}
          onPress={() => navigation.navigate('MyCoach')}
        />
      )}
      {user?.role === 'coach' && (
        <>
          <ListRow
            hasChevron
            icon={Users}
            title={t('coaching.students.title')}
            value={
              requestCount > 0
                ? t('coaching.profile.requestCount', {count: requestCount})
                : undefined
            }
            onPress={() => navigation.navigate('MyStudents')}
          />
          <ListRow
            hasChevron
            icon={Globe}
            title={t('coaching.profile.myPage')}
            onPress={() => navigation.navigate('CoachPage', {coachId: user.id})}
          />
        </>
      )}
    </Section>
  );
}

import type {CoachLink} from 'data/api/coachLinksApi';
import {useCoachLinks} from 'hooks/useCoachLinks';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';

export function useMyStudentsViewModel() {
  const navigation = useStackNavigation();
  const [isAdding, setIsAdding] = useState(false);
  return {
    ...useCoachLinks(),
    isAdding,
    startAdding: () => setIsAdding(true),
    stopAdding: () => setIsAdding(false),
    openStudent: ({learner}: CoachLink) =>
      navigation.navigate('Student', {
        learnerId: learner.id,
        nickname: learner.nickname,
      }),
  };
}

export type MyStudentsViewModel = ReturnType<typeof useMyStudentsViewModel>;

import {useCoachLinks} from 'hooks/useCoachLinks';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';

export function useMyCoachViewModel() {
  const navigation = useStackNavigation();
  const [isSearching, setIsSearching] = useState(false);
  return {
    ...useCoachLinks(),
    isSearching,
    openSearch: () => setIsSearching(true),
    closeSearch: () => setIsSearching(false),
    openCoachPage: (coach: {id: string}) =>
      navigation.navigate('CoachPage', {coachId: coach.id}),
  };
}

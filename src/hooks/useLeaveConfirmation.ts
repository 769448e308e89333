import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useStackNavigation} from 'navigation/hooks';
import {useRef, useState} from 'react';

/** Holds back a navigation away from unsaved text. Spread the result into a ConfirmSheet. */
export function useLeaveConfirmation(hasUnsavedText: boolean) {
  const navigation = useStackNavigation();
  const blockedAction = useRef<NavigationAction>(null);
  const [isVisible, setIsVisible] = useState(false);

  usePreventRemove(hasUnsavedText, ({data}) => {
    blockedAction.current = data.action;
    setIsVisible(true);
  });

  return {
    isVisible,
    onClose: () => setIsVisible(false),
    onConfirm() {
      if (blockedAction.current) {
        navigation.dispatch(blockedAction.current);
      }
    },
  };
}

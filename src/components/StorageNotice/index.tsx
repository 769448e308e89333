import {useAppSelector} from 'data/hooks';
import {selectStorageProblem} from 'data/persistence/storageStatusSlice';
import {useMemo, type ReactNode} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {StorageBanner} from './StorageBanner';

/** Shows a banner above `children` for as long as the phone's storage has a problem. */
export function StorageNotice({children}: {children?: ReactNode}) {
  const problem = useAppSelector(selectStorageProblem);
  const insets = useSafeAreaInsets();
  // The banner already clears the status bar.
  const childInsets = useMemo(
    () => (problem ? {...insets, top: 0} : insets),
    [insets, problem],
  );

  return (
    <>
      {problem && <StorageBanner problem={problem} />}
      <SafeAreaInsetsContext value={childInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

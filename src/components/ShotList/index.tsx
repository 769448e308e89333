import {FlashList} from '@shopify/flash-list';
import type {ShotSession} from 'data/shot-sessions/shotSessionsSlice';
import {useMemo, useState, type ReactElement} from 'react';
import {ShotRow, type NumberedShot} from './ShotRow';
import {ShotSheets, type ShotSheetName, type ShotTarget} from './ShotSheets';
import {styles} from './styles';

type Props = {
  session: ShotSession | undefined;
  /** Lists only this club's shots. */
  club?: string | null;
  header: ReactElement;
  footer?: ReactElement;
};

/** A session's shots, newest first, with the actions on each. */
export function ShotList({session, club = null, header, footer}: Props) {
  const [target, setTarget] = useState<ShotTarget>();
  const [visibleSheet, setVisibleSheet] = useState<ShotSheetName | null>(null);
  const items = useMemo(
    () =>
      (session?.shots ?? [])
        .map((shot, index) => ({shot, number: index + 1}))
        .filter(({shot}) => club === null || shot.club === club)
        .reverse(),
    [session, club],
  );

  function openActions(item: NumberedShot): void {
    if (session) {
      setTarget({...item, sessionId: session.id});
      setVisibleSheet('actions');
    }
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.shot.id}
        renderItem={({item}) => (
          <ShotRow item={item} onPress={() => openActions(item)} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Otherwise each new first row would scroll the header away.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
      {target && (
        <ShotSheets
          target={target}
          visibleSheet={visibleSheet}
          onChangeSheet={setVisibleSheet}
        />
      )}
    </>
  );
}

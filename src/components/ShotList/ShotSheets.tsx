import {ActionSheet, type SheetAction} from 'components/ActionSheet';
import {ClubSheet} from 'components/ClubSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Sheet} from 'components/Sheet';
import {ShotDetails} from 'components/ShotDetails';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectVideosByShotId} from 'data/monitor/monitorSelectors';
import {changeShotClub, deleteShot} from 'data/monitor/shotThunks';
import {t} from 'i18n';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Film from 'lucide-react-native/icons/film';
import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash-2';
import {useStackNavigation} from 'navigation/hooks';
import {getShotTitle, type NumberedShot} from './ShotRow';

export type ShotSheetName = 'actions' | 'details' | 'club' | 'delete';

export type ShotTarget = NumberedShot & {sessionId: string};

type Props = {
  target: ShotTarget;
  visibleSheet: ShotSheetName | null;
  onChangeSheet: (sheet: ShotSheetName | null) => void;
};

export function ShotSheets({target, visibleSheet, onChangeSheet}: Props) {
  const {sessionId, shot, number} = target;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const videoId = useAppSelector(
    state => selectVideosByShotId(state).get(shot.id)?.[0].id,
  );
  const title = getShotTitle(target);
  const closeSheet = () => onChangeSheet(null);

  const actions: SheetAction[] = [
    {
      label: t('shots.shot.showNumbers'),
      icon: Gauge,
      onPress: () => onChangeSheet('details'),
    },
    {
      label: t('shots.shot.changeClub'),
      icon: ArrowLeftRight,
      onPress: () => onChangeSheet('club'),
    },
    {
      label: t('shots.shot.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onChangeSheet('delete'),
    },
  ];
  if (videoId) {
    actions.unshift({
      label: t('shots.shot.watchSwing'),
      icon: Film,
      onPress: () =>
        navigation.navigate('Analyser', {video: {kind: 'own', videoId}}),
    });
  }

  return (
    <>
      <ActionSheet
        isVisible={visibleSheet === 'actions'}
        title={title}
        actions={actions}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={visibleSheet === 'details'}
        title={title}
        onClose={closeSheet}>
        <ShotDetails shot={shot} />
      </Sheet>
      <ClubSheet
        isVisible={visibleSheet === 'club'}
        selectedClub={shot.club}
        onSelect={club => dispatch(changeShotClub(sessionId, shot.id, club))}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        title={t('shots.shot.deleteTitle', {number})}
        message={t('shots.shot.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(deleteShot(sessionId, shot.id))}
        onClose={closeSheet}
      />
    </>
  );
}

import {ActionSheet} from 'components/ActionSheet';
import {CLUBS} from 'features/shots/clubs';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';

type Props = {
  isVisible: boolean;
  selectedClub: string | undefined;
  onSelect: (club: string) => void;
  onClose: () => void;
};

export function ClubSheet({isVisible, selectedClub, onSelect, onClose}: Props) {
  const actions = CLUBS.map(club => ({
    label: formatClub(club),
    isSelected: club === selectedClub,
    onPress: () => onSelect(club),
  }));
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('shots.club')}
      actions={actions}
      onClose={onClose}
    />
  );
}

import {Avatar} from 'components/Avatar';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import type {CoachLink} from 'data/api/coachLinksApi';
import {t} from 'i18n';
import Check from 'lucide-react-native/icons/check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import type {MyStudentsViewModel} from './useMyStudentsViewModel';

export function StudentRow({
  link,
  viewModel,
}: {
  link: CoachLink;
  viewModel: MyStudentsViewModel;
}) {
  const {nickname: name, avatarUrl, yearsPlaying} = link.learner;
  const avatar = <Avatar size="medium" nickname={name} imageUrl={avatarUrl} />;
  const startRemoval = () => viewModel.removal.open(link);

  if (link.state === 'requested') {
    return (
      <ListRow
        title={name}
        detail={t('coaching.students.request')}
        leading={avatar}
        trailing={
          <>
            <IconButton
              variant="card"
              icon={X}
              label={t('coaching.students.decline', {name})}
              onPress={startRemoval}
            />
            <IconButton
              variant="brand"
              icon={Check}
              label={t('coaching.students.accept', {name})}
              onPress={() => viewModel.acceptLink(link)}
            />
          </>
        }
      />
    );
  }
  return (
    <ListRow
      title={name}
      detail={t('coaching.yearsPlaying', {count: yearsPlaying})}
      leading={avatar}
      trailing={
        <IconButton
          icon={UserMinus}
          tone="muted"
          label={t('coaching.students.remove', {name})}
          onPress={startRemoval}
        />
      }
      onPress={() => viewModel.openStudent(link)}
    />
  );
}

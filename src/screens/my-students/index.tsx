import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {PagedList} from 'components/PagedList';
import {RowListSkeleton} from 'components/RowListSkeleton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {AddStudentForm} from './AddStudentForm';
import {StudentRow} from './StudentRow';
import {useMyStudentsViewModel} from './useMyStudentsViewModel';

export function MyStudentsScreen() {
  const viewModel = useMyStudentsViewModel();
  const {removal} = viewModel;
  const addAction = {
    label: t('coaching.students.add'),
    icon: UserPlus,
    onPress: viewModel.startAdding,
  };
  const removalKind =
    removal.target?.state === 'requested' ? 'decline' : 'remove';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('coaching.students.title')}
          actions={<IconButton variant="card" {...addAction} />}
        />
      }>
      <PagedList
        query={viewModel.query}
        items={viewModel.links}
        keyExtractor={link => link.id}
        renderItem={({item}) => (
          <StudentRow link={item} viewModel={viewModel} />
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            isInline
            icon={Users}
            title={t('coaching.students.emptyTitle')}
            message={t('coaching.students.emptyMessage')}
            action={addAction}
          />
        }
      />
      <Sheet
        isVisible={viewModel.isAdding}
        title={addAction.label}
        onClose={viewModel.stopAdding}>
        <AddStudentForm onAdded={viewModel.stopAdding} />
      </Sheet>
      <ConfirmSheet
        isVisible={removal.isVisible}
        title={t(`coaching.students.${removalKind}Title`, {
          name: removal.target?.learner.nickname ?? '',
        })}
        message={t(`coaching.students.${removalKind}Message`)}
        confirmLabel={t(`coaching.students.${removalKind}Action`)}
        onConfirm={viewModel.confirmRemoval}
        onClose={removal.close}
      />
    </Screen>
  );
}

import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {t} from 'i18n';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {ProfileViewModel} from './useProfileViewModel';

export function AccountSection({viewModel}: {viewModel: ProfileViewModel}) {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('coaching.profile.accountSection')}>
      <ListRow
        icon={LogOut}
        title={t('coaching.profile.signOut')}
        isDisabled={viewModel.isBusy}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        isDestructive
        icon={Trash}
        title={t('coaching.profile.deleteAccount')}
        isDisabled={viewModel.isBusy}
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmSheet
        isVisible={openSheet === 'signOut'}
        title={t('coaching.profile.signOutTitle')}
        message={t('coaching.profile.signOutMessage')}
        confirmLabel={t('coaching.profile.signOut')}
        onConfirm={viewModel.signOut}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('coaching.profile.deleteTitle')}
        message={t('coaching.profile.deleteMessage')}
        confirmLabel={t('coaching.profile.deleteConfirm')}
        onConfirm={viewModel.deleteAccount}
        onClose={closeSheet}
      />
    </Section>
  );
}

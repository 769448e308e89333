import {ActionSheet} from 'components/ActionSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {t} from 'i18n';
import {formatByteCount} from 'i18n/format';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Ruler from 'lucide-react-native/icons/ruler';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';
import type {ProfileViewModel} from './useProfileViewModel';

export function SettingsSection({viewModel}: {viewModel: ProfileViewModel}) {
  const navigation = useStackNavigation();
  const {user, queuedCount} = viewModel;
  const [openSheet, setOpenSheet] = useState<'units' | 'downloads' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('coaching.profile.settingsSection')}>
      <ListRow
        hasChevron
        icon={Ruler}
        title={t('coaching.profile.units')}
        detail={t(`coaching.profile.unitNames.${viewModel.units}`)}
        onPress={() => setOpenSheet('units')}
      />
      <ListRow
        hasChevron
        icon={Download}
        title={t('coaching.profile.downloads')}
        detail={formatByteCount(viewModel.downloadedBytes)}
        onPress={() => setOpenSheet('downloads')}
      />
      {user && (
        <>
          <ListRow
            hasChevron
            icon={CloudUpload}
            title={t('coaching.profile.uploads')}
            value={
              queuedCount > 0
                ? t('coaching.profile.waitingCount', {count: queuedCount})
                : undefined
            }
            onPress={() => navigation.navigate('SyncQueue')}
          />
          <ListRow
            icon={Cloud}
            title={t('coaching.profile.cloudStorage')}
            detail={t('coaching.profile.cloudStorageValue', {
              used: formatByteCount(user.storageUsedBytes),
              limit: formatByteCount(user.storageLimitBytes),
            })}
          />
        </>
      )}
      <ActionSheet
        isVisible={openSheet === 'units'}
        title={t('coaching.profile.units')}
        actions={(['imperial', 'metric'] as const).map(units => ({
          label: t(`coaching.profile.unitNames.${units}`),
          isSelected: units === viewModel.units,
          onPress: () => viewModel.selectUnits(units),
        }))}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'downloads'}
        title={t('coaching.profile.clearDownloadsTitle')}
        message={t('coaching.profile.clearDownloadsMessage')}
        confirmLabel={t('coaching.profile.clearDownloads')}
        onConfirm={viewModel.clearDownloads}
        onClose={closeSheet}
      />
    </Section>
  );
}

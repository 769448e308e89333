import {ConfirmSheet} from 'components/ConfirmSheet';
import {t} from 'i18n';
import type {PermissionName} from 'services/permissions/Permissions';
import {useServices} from 'services/ServicesContext';

type Props = {name: PermissionName; isVisible: boolean; onClose: () => void};

/** Explains a denied permission that blocks one action, not the whole screen. */
export function PermissionSheet({name, isVisible, onClose}: Props) {
  const {permissions} = useServices();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.reason`)}
      confirmLabel={t('permissions.openSettings')}
      onConfirm={() => permissions.openSettings()}
      onClose={onClose}
    />
  );
}

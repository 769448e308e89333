import {Button} from 'components/Button';
import {ChipRow} from 'components/ChipRow';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormTextField} from 'components/FormTextField';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {AIR_TEMPERATURES_C} from 'features/shots/air';
import {CLUBS} from 'features/shots/clubs';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';
import {Platform, View} from 'react-native';
import {styles} from './styles';
import {useMonitorSettingsViewModel} from './useMonitorSettingsViewModel';

const MODES = ['outdoor', 'indoor'] as const;

/** The numeric keypad has a minus sign on Android only. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function MonitorSettingsScreen() {
  const {
    control,
    units,
    modeField,
    clubField,
    leaveConfirmation,
    saveSettings,
  } = useMonitorSettingsViewModel();
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('shots.settings.title')} />}
      footer={<Button label={t('common.save')} onPress={saveSettings} />}>
      <View style={styles.field}>
        <Text variant="label" tone="muted">
          {t('shots.settings.mode')}
        </Text>
        <SegmentedControl
          label={t('shots.settings.mode')}
          options={MODES.map(value => ({
            value,
            label: t(`shots.settings.${value}`),
          }))}
          value={modeField.value}
          onChange={modeField.onChange}
        />
        <Text variant="caption" tone="muted">
          {t('shots.settings.modeHint', {
            temperatureC: AIR_TEMPERATURES_C[modeField.value],
          })}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="altitudeM"
        label={t('shots.settings.altitude', {
          unit: t(`shots.units.${units.altitude.symbol}`),
        })}
        hint={t('shots.settings.altitudeHint')}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="targetDistanceM"
        label={t('shots.settings.target', {
          unit: t(`shots.units.${units.distance.symbol}`),
        })}
        hint={t('shots.settings.targetHint')}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <View style={styles.field}>
        <Text variant="label" tone="muted">
          {t('shots.club')}
        </Text>
        <ChipRow<string>
          layout="wrap"
          label={t('shots.club')}
          options={CLUBS.map(value => ({value, label: formatClub(value)}))}
          value={clubField.value}
          onChange={clubField.onChange}
        />
      </View>
      <ConfirmSheet
        title={t('shots.settings.discardTitle')}
        message={t('shots.settings.discardMessage')}
        confirmLabel={t('shots.settings.discard')}
        cancelLabel={t('shots.settings.keepEditing')}
        {...leaveConfirmation}
      />
    </Screen>
  );
}

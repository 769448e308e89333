import {zodResolver} from '@hookform/resolvers/zod';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {updateMonitorParams} from 'data/monitor/connectionThunks';
import {
  selectMonitorParams,
  selectUnitSet,
} from 'data/monitor/monitorSelectors';
import {useLeaveConfirmation} from 'hooks/useLeaveConfirmation';
import {useStackNavigation} from 'navigation/hooks';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {createSettingsSchema, toFormValues} from './settingsForm';

export function useMonitorSettingsViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const params = useAppSelector(selectMonitorParams);
  const units = useAppSelector(selectUnitSet);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createSettingsSchema(units)),
    defaultValues: toFormValues(params, units),
    mode: 'onTouched',
  });
  const {isDirty, isSubmitSuccessful} = formState;
  const leaveConfirmation = useLeaveConfirmation(
    isDirty && !isSubmitSuccessful,
  );

  // Leaves after the render that turns the confirmation off.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return {
    control,
    units,
    modeField: useController({control, name: 'mode'}).field,
    clubField: useController({control, name: 'club'}).field,
    leaveConfirmation,
    saveSettings: handleSubmit(values => dispatch(updateMonitorParams(values))),
  };
}

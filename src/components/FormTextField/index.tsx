import {TextField} from 'components/TextField';
import type {ComponentProps} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'errorMessage' | 'onChangeText'
> & {control: Control<Values, unknown, Output>; name: Path<Values>};

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useFaultMessage } from '@hooks/useFaultMessage';
import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<Typed extends FieldValues, Checked> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field bound to a form whose schema reports the domain's field faults. */
const FormField = <Typed extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: FormFieldProps<Typed, Checked>) => {
  const { field, fieldState } = useController({ control, name });
  const error = useFaultMessage(fieldState.error?.message);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...rest}
    />
  );
};

export default FormField;

import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: Path<Values>
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  return <TextField {...props} {...field} error={fieldState.error?.message} />
}

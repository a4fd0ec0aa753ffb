import { zodResolver } from '@hookform/resolvers/zod'
import type { ComponentProps } from 'react'
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form'
import type { ZodType } from 'zod'

interface SchemaForm<Values extends FieldValues> {
  control: Control<Values>
  formProps: ComponentProps<'form'>
}

/** A form that calls `onSubmit` with the values that `schema` has accepted and normalized. */
export function useSchemaForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => void
): SchemaForm<Values> {
  const { control, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  })
  return {
    control,
    formProps: {
      className: 'stack',
      noValidate: true,
      onSubmit: handleSubmit((values) => onSubmit(values)),
    },
  }
}

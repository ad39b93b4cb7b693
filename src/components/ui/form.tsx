import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@pressrow/contract/field.schema';
import type { ObjectSchema } from 'joi';
import { useRef, type ReactNode } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { Refusal } from '@/src/libs/failure';
import { failureText } from '@/src/libs/i18n';
import { Banner } from './banner';
import { Input, type InputProps } from './input';

interface SchemaFormOptions<
  Values extends FieldValues,
> extends UseFormProps<Values> {
  schema: ObjectSchema<Values>;
  /** Gets the values as the schema cleaned them. What it throws shows beside the fields at fault, or in `FormError`. */
  onSubmit(values: Values): Promise<unknown>;
}

export function useSchemaForm<Values extends FieldValues>({
  schema,
  onSubmit,
  ...options
}: SchemaFormOptions<Values>): UseFormReturn<Values> & {
  submit(): Promise<void>;
} {
  const form = useForm<Values>({
    resolver: joiResolver(schema, VALIDATION_OPTIONS),
    ...options,
  });
  const isSubmitting = useRef(false);

  function showRefusal(failure: unknown): void {
    const faults = Object.entries(
      (failure instanceof Refusal && failure.body.error.fields) || {},
    );
    const own = faults.filter(([name]) => name in form.getValues());
    own.forEach(([name, message]) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: true }),
    );
    if (own.length === 0)
      form.setError('root', { message: failureText(failure) });
  }

  async function submit(): Promise<void> {
    // The keyboard's return key still works while the button is busy.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit(values => onSubmit(values).catch(showRefusal))();
    isSubmitting.current = false;
  }

  return { ...form, submit };
}

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
}

export function FormInput<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & InputProps & { name: Path<Values> }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

/** Why the last submit failed, when no one field is at fault. */
export function FormError<Values extends FieldValues>({
  control,
}: Bound<Values>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} isInset /> : null;
}

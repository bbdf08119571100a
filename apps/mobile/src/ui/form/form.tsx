import { FormikProvider, useField, type FormikValues } from 'formik';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../required-context';
import { RevealContext } from '../scroll/reveal';
import { Segmented, type Option } from '../segmented';
import { Field } from './field';
import { MomentInput } from './moment-input';
import type { Focusable, MomentInputProps } from './moment-input-props';
import { TextField, type TextFieldProps } from './text-field';
import type { FormState } from './use-form';

interface FormScope {
  controls: Map<string, Focusable | null>;
  readOnly: boolean;
}

const [ScopeContext, useScope] = createRequiredContext<FormScope>('Form');

interface FormProps<Values extends FormikValues> {
  form: FormState<Values>;
  readOnly?: boolean;
  children: ReactNode;
}

export function Form<Values extends FormikValues>({
  form,
  readOnly = false,
  children,
}: FormProps<Values>) {
  return (
    <FormikProvider value={form}>
      <ScopeContext value={{ controls: form.controls, readOnly }}>{children}</ScopeContext>
    </FormikProvider>
  );
}

/** Binds any control to the form around it. An error shows once the user has left the field. */
export function useFormField<Value>(name: string) {
  const { controls, readOnly } = useScope();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  const reveal = use(RevealContext);

  // On a phone only a text field can take the focus, so the others must be scrolled to.
  function register(control: Focusable | null) {
    if (!control) return void controls.set(name, null);
    controls.set(name, {
      focus() {
        control.focus();
        reveal(control);
      },
    });
  }

  return {
    value,
    readOnly,
    error: touched ? error : undefined,
    change: (next: Value) => void setValue(next),
    leave: () => void setTouched(true),
    register,
  };
}

interface Bound {
  name: string;
  label: string;
  hint?: string;
}

export function FormText({ name, ...rest }: Bound & TextFieldProps) {
  const { value, readOnly, error, change, leave, register } = useFormField<string>(name);
  // An empty field waits for Save: its error would move the control that the user is about to tap.
  const onBlur = value === '' ? undefined : leave;
  return (
    <TextField
      ref={register}
      value={value}
      readOnly={readOnly}
      error={error}
      onChangeText={change}
      onBlur={onBlur}
      {...rest}
    />
  );
}

export function FormNumber(props: Bound & TextFieldProps) {
  return <FormText inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormEmailedCode(props: Pick<TextFieldProps, 'onSubmitEditing'>) {
  return (
    <FormText
      name="code"
      label="Code"
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function FormMoment({
  name,
  hint,
  ...rest
}: Bound & Pick<MomentInputProps, 'mode' | 'max'>) {
  const { value, readOnly, error, change, leave, register } = useFormField<string>(name);
  return (
    <Field label={rest.label} hint={hint} error={error}>
      <MomentInput
        ref={register}
        value={value}
        disabled={readOnly}
        error={error}
        onChange={change}
        onBlur={leave}
        {...rest}
      />
    </Field>
  );
}

export function FormChoice<Value>({
  name,
  label,
  hint,
  options,
}: Bound & { options: readonly Option<Value>[] }) {
  const { value, readOnly, error, change, register } = useFormField<Value>(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <View ref={register} tabIndex={-1}>
        <Segmented
          label={label}
          options={options}
          value={value}
          disabled={readOnly}
          onChange={change}
        />
      </View>
    </Field>
  );
}

import type { ReactNode } from 'react';
import { type FieldPathByValue, useController, useFormContext } from 'react-hook-form';

import { ChoiceBar, FormTextField, type FormTextFieldProps, SwitchRow } from '@/shared/components';

import type { FormValues } from '../services/form-values';

export function BuilderTextField(
  props: Omit<FormTextFieldProps<FormValues, FormValues>, 'control'>,
): ReactNode {
  const { control } = useFormContext<FormValues>();
  return (
    <FormTextField
      control={control}
      selectTextOnFocus={Boolean(props.unit)}
      returnKeyType="done"
      {...props}
    />
  );
}

interface BuilderSwitchProps {
  name: FieldPathByValue<FormValues, boolean>;
  label: string;
  hint: string;
}

export function BuilderSwitch({ name, ...props }: BuilderSwitchProps): ReactNode {
  const { field } = useController<FormValues, typeof name>({ name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

type ChoiceFieldName = 'side' | 'timeframe' | 'sizingType';

interface BuilderChoiceBarProps<Name extends ChoiceFieldName> {
  name: Name;
  label: string;
  choices: readonly { value: FormValues[Name]; label: string }[];
}

export function BuilderChoiceBar<Name extends ChoiceFieldName>({
  name,
  ...props
}: BuilderChoiceBarProps<Name>): ReactNode {
  const { field } = useController<FormValues, ChoiceFieldName>({ name });
  return <ChoiceBar {...props} value={field.value} onChange={field.onChange} />;
}

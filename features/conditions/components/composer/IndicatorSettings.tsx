import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefOutput, type IndicatorRef } from '@candlewright/core/conditions';
import { getIndicator } from '@candlewright/core/indicators';

import { ChipSelect } from './ChipSelect';
import { NumberField } from './NumberField';

interface IndicatorSettingsProps {
  indicator: IndicatorRef;
  onChange: (indicator: IndicatorRef) => void;
  showsOptionalParameters: boolean;
}

/** An indicator's parameters and output. */
export function IndicatorSettings({
  indicator,
  onChange,
  showsOptionalParameters,
}: IndicatorSettingsProps): ReactNode {
  const { t } = useTranslation('conditions');
  const { parameters, outputs } = getIndicator(indicator.key);
  const values = parameters.map(
    ({ defaultValue }, index) => indicator.params[index] ?? defaultValue,
  );
  const visibleParameters = parameters.filter(
    ({ isOptional }, index) =>
      showsOptionalParameters || !isOptional || values[index] !== parameters[index].defaultValue,
  );
  return (
    <>
      {visibleParameters.map((parameter) => {
        const index = parameters.indexOf(parameter);
        const fieldProps = {
          label: parameter.label,
          value: values[index],
          onChange: (nextValue: number) =>
            onChange({
              ...indicator,
              params: values.map((value, valueIndex) => (valueIndex === index ? nextValue : value)),
            }),
        };
        return parameter.choices ? (
          <ChipSelect
            key={index}
            {...fieldProps}
            choices={parameter.choices.map((label, value) => ({ value, label }))}
          />
        ) : (
          <NumberField key={index} {...fieldProps} className="w-20 grow" />
        );
      })}
      {outputs.length > 1 && (
        <ChipSelect
          label={t('composer.output')}
          choices={outputs.map(({ field, label }) => ({ value: field, label }))}
          value={getRefOutput(indicator).field}
          onChange={(field) => onChange({ ...indicator, field })}
        />
      )}
    </>
  );
}

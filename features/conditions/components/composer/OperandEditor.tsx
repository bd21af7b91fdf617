import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, IconAction } from '@/shared/components';
import {
  BINARY_OPERATORS,
  type BinaryExpression,
  type BinaryOperator,
  type IndicatorRef,
  isIndicatorRef,
  type Operand,
  UNARY_OPERATORS,
  type UnaryExpression,
  type UnaryOperator,
} from '@candlewright/core/conditions';
import { getIndicator } from '@candlewright/core/indicators';
import type { OperandTimeframe } from '@candlewright/core/market';

import type { IndicatorListings } from '../../hooks/useIndicatorListings';

import { ChipSelect } from './ChipSelect';
import { ConstantField } from './ConstantField';
import { IndicatorSettings } from './IndicatorSettings';
import { OperandSelect } from './OperandSelect';
import { SeriesSettings } from './SeriesSettings';

// These components are mutually recursive, as operands are, so they share a module.

const NESTED_CLASS = 'gap-3 border-l-2 border-divider pl-2.5';

interface OperandEditorProps<Value extends Operand = Operand> {
  label: string;
  operand: Value;
  onChange: (operand: Operand) => void;
  /** Removes the operand from the calculation or the indicator that holds it. */
  onRemove?: () => void;
  /** The other side of the comparison, if this operand is a whole side. */
  otherSide?: Operand;
  timeframe: OperandTimeframe;
  listings: IndicatorListings;
}

function applyOperator(operand: Operand, operator: BinaryOperator | UnaryOperator): Operand {
  return operator === 'abs' || operator === 'negate'
    ? { operator, operand }
    : { operator, left: operand, right: 1 };
}

function OperatorChips({
  label,
  operand,
  onChange,
}: Pick<OperandEditorProps, 'label' | 'operand' | 'onChange'>): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <ChipSelect
      label={label}
      choices={[...BINARY_OPERATORS, ...UNARY_OPERATORS].map((value) => ({
        value,
        label: t(`operatorSymbols.${value}`),
        accessibilityLabel: t(`operators.${value}`),
      }))}
      onChange={(operator) => onChange(applyOperator(operand, operator))}
    />
  );
}

function SourceEditor({
  operand,
  onChange,
  timeframe,
  listings,
}: OperandEditorProps<IndicatorRef>): ReactNode {
  const { t } = useTranslation('conditions');
  const setSource = (source?: Operand): void => onChange({ ...operand, source });
  const props = {
    label: t('composer.source'),
    timeframe: operand.timeframe ?? timeframe,
    listings,
    onChange: setSource,
  };
  if (operand.source === undefined)
    return <OperandSelect {...props} value={t('composer.defaultSource')} />;
  return (
    <View className={NESTED_CLASS}>
      <OperandEditor {...props} operand={operand.source} onRemove={() => setSource(undefined)} />
    </View>
  );
}

function hasOptionsSet({ source, offset, timeframe, instrument }: IndicatorRef): boolean {
  return [source, offset, timeframe, instrument].some((option) => option !== undefined);
}

/** A single field fits beside the operand's name. */
function hasOneField(operand: number | IndicatorRef): boolean {
  return typeof operand === 'number' || getIndicator(operand.key).parameters.length === 1;
}

function ValueEditor(props: OperandEditorProps<number | IndicatorRef>): ReactNode {
  const { t } = useTranslation('conditions');
  const { label, operand, onChange, onRemove, otherSide, timeframe, listings } = props;
  const [isExpanded, setIsExpanded] = useState(isIndicatorRef(operand) && hasOptionsSet(operand));
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <OperandSelect
          label={label}
          className={hasOneField(operand) && !onRemove ? 'w-28 grow-[8]' : 'w-full'}
          value={isIndicatorRef(operand) ? listings[operand.key].name : t('list.number')}
          timeframe={timeframe}
          listings={listings}
          onChange={onChange}
          onClear={onRemove}
        />
        {isIndicatorRef(operand) ? (
          <IndicatorSettings
            key={operand.key}
            indicator={operand}
            onChange={onChange}
            showsOptionalParameters={isExpanded}
          />
        ) : (
          <ConstantField value={operand} onChange={onChange} otherSide={otherSide} />
        )}
      </View>
      {isExpanded && isIndicatorRef(operand) && (
        <>
          <SeriesSettings indicator={operand} onChange={onChange} inheritedTimeframe={timeframe} />
          {getIndicator(operand.key).acceptsSource && <SourceEditor {...props} operand={operand} />}
        </>
      )}
      {isExpanded && (
        <OperatorChips label={t('composer.arithmetic')} operand={operand} onChange={onChange} />
      )}
      <ActionButton
        isCompact
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'tune-variant'}
        className="-my-2 -ml-2 self-start"
        label={t(isExpanded ? 'composer.fewerOptions' : 'composer.moreOptions')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}

function BinaryEditor({
  operand,
  onChange,
  timeframe,
  listings,
}: OperandEditorProps<BinaryExpression>): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <View className={NESTED_CLASS}>
      <OperandEditor
        label={t('composer.firstTerm')}
        operand={operand.left}
        onChange={(left) => onChange({ ...operand, left })}
        onRemove={() => onChange(operand.right)}
        timeframe={timeframe}
        listings={listings}
      />
      <ChipSelect
        label={t('composer.operator')}
        choices={BINARY_OPERATORS.map((value) => ({
          value,
          label: t(`operatorSymbols.${value}`),
          accessibilityLabel: t(`operators.${value}`),
        }))}
        value={operand.operator}
        onChange={(operator) => onChange({ ...operand, operator })}
      />
      <OperandEditor
        label={t('composer.secondTerm')}
        operand={operand.right}
        onChange={(right) => onChange({ ...operand, right })}
        onRemove={() => onChange(operand.left)}
        timeframe={timeframe}
        listings={listings}
      />
    </View>
  );
}

function UnaryEditor({
  operand,
  onChange,
  timeframe,
  listings,
}: OperandEditorProps<UnaryExpression>): ReactNode {
  const { t } = useTranslation('conditions');
  const operatorName = t(`operators.${operand.operator}`);
  return (
    <View className={NESTED_CLASS}>
      <View className="-mb-2 flex-row items-center justify-between">
        <AppText variant="strong">{operatorName}</AppText>
        <IconAction
          icon="close"
          tone="muted"
          label={t('composer.remove', { label: operatorName })}
          onPress={() => onChange(operand.operand)}
        />
      </View>
      <OperandEditor
        label={t('composer.argument')}
        operand={operand.operand}
        onChange={(argument) => onChange({ ...operand, operand: argument })}
        timeframe={timeframe}
        listings={listings}
      />
    </View>
  );
}

/** Edits a number, an indicator or a calculation of other operands. */
export function OperandEditor(props: OperandEditorProps): ReactNode {
  const { t } = useTranslation('conditions');
  const { label, operand, onChange } = props;
  return (
    <View role="group" aria-label={label} className="gap-3">
      {typeof operand === 'number' || isIndicatorRef(operand) ? (
        <ValueEditor {...props} operand={operand} />
      ) : (
        <>
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          {'operand' in operand ? (
            <UnaryEditor {...props} operand={operand} />
          ) : (
            <BinaryEditor {...props} operand={operand} />
          )}
          <OperatorChips
            label={t('composer.continueArithmetic')}
            operand={operand}
            onChange={onChange}
          />
        </>
      )}
    </View>
  );
}

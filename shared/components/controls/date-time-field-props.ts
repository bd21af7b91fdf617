import type { ExchangeDate, TimeOfDay } from '@candlewright/core/market';

import type { FieldFrameProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  value: ExchangeDate | TimeOfDay;
  onChange: (value: ExchangeDate | TimeOfDay) => void;
  maximumDate?: ExchangeDate;
}

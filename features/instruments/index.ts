export { DayChange } from './components/DayChange';
export { FeedLabel } from './components/FeedLabel';
export { InstrumentList } from './components/InstrumentList';
export { InstrumentPickerSheet } from './components/InstrumentPickerSheet';
export { InstrumentSearchSheet } from './components/InstrumentSearchSheet';
export { useBaskets } from './hooks/useBaskets';
export { useCalendars } from './hooks/useCalendars';
export { useInstrument, useInstruments } from './hooks/useInstruments';
export { type QuoteBatch, useQuotes } from './hooks/useQuotes';

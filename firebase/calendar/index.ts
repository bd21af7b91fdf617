import {
  type Calendars,
  type HoursOverride,
  REGULAR_CALENDARS,
  type SpecialSession,
  type TradingHours,
} from '@candlewright/core/calendar';

import { BANK_HOLIDAYS, DAYTIME_HOLIDAYS, FULL_HOLIDAYS } from './holidays';

const MUHURAT_SESSIONS: SpecialSession[] = [
  { date: '2024-11-01', open: '18:00', close: '19:00' },
  { date: '2025-10-21', open: '13:45', close: '14:45' },
  { date: '2026-11-08', open: '14:20', close: '15:30' },
];

const WEEKEND_BUDGET_DATES = ['2025-02-01', '2026-02-01'];
const NSE_FAILOVER_DRILL_DATES = ['2024-03-02', '2024-05-18'];
const NEW_YEAR_DATES = ['2024-01-01', '2025-01-01', '2026-01-01', '2027-01-01'];

const MCX_EVENING_OPEN = '17:00';

/** From the Monday after March's second Sunday to the Friday before November's first Sunday. */
const US_SUMMER_RANGES = [
  { from: '2024-03-11', to: '2024-11-01' },
  { from: '2025-03-10', to: '2025-10-31' },
  { from: '2026-03-09', to: '2026-10-30' },
  { from: '2027-03-15', to: '2027-11-05' },
];

const MCX_SUMMER_HOURS: TradingHours = {
  open: '09:00',
  close: '23:30',
  closingPrice: '23:40',
  squareOff: { kite: '23:05', upstox: '23:05' },
};

const MCX_FARM_OVERRIDES: HoursOverride[] = [
  {
    symbols: ['COTTON', 'COTTONCNDY', 'COTTONOIL', 'KAPAS'],
    hours: {
      open: '09:00',
      close: '21:00',
      closingPrice: '21:10',
      squareOff: { kite: '20:35', upstox: '20:35' },
    },
  },
  {
    symbols: ['CARDAMOM', 'MENTHAOIL'],
    hours: {
      open: '09:00',
      close: '17:00',
      closingPrice: '17:10',
      squareOff: { kite: '16:35', upstox: '16:35' },
    },
  },
];

/** The calendars for 2024 to 2027 that the operator publishes to `calendars/{exchange}`. */
export const STARTING_CALENDARS: Calendars = {
  NSE: {
    ...REGULAR_CALENDARS.NSE,
    holidays: [...FULL_HOLIDAYS, ...DAYTIME_HOLIDAYS].sort(),
    specialSessions: [
      { date: '2024-01-20' },
      ...NSE_FAILOVER_DRILL_DATES.flatMap((date) => [
        { date, open: '09:15', close: '10:00' },
        { date, open: '11:30', close: '12:30' },
      ]),
      ...WEEKEND_BUDGET_DATES.map((date) => ({ date })),
      ...MUHURAT_SESSIONS,
    ],
  },
  CDS: {
    ...REGULAR_CALENDARS.CDS,
    holidays: [...FULL_HOLIDAYS, ...DAYTIME_HOLIDAYS, ...BANK_HOLIDAYS].sort(),
    specialSessions: MUHURAT_SESSIONS,
  },
  MCX: {
    ...REGULAR_CALENDARS.MCX,
    hoursOverrides: [
      ...MCX_FARM_OVERRIDES,
      ...US_SUMMER_RANGES.map((range) => ({ ...range, hours: MCX_SUMMER_HOURS })),
    ],
    holidays: [...FULL_HOLIDAYS],
    specialSessions: [
      ...DAYTIME_HOLIDAYS.map((date) => ({ date, open: MCX_EVENING_OPEN })),
      ...[...NEW_YEAR_DATES, ...WEEKEND_BUDGET_DATES].map((date) => ({
        date,
        close: MCX_EVENING_OPEN,
      })),
      ...MUHURAT_SESSIONS,
    ],
  },
};

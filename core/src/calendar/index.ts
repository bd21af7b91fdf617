export * from './exchange-calendar';
export * from './market-schedule';
export * from './regular-calendars';
export * from './trading-days';

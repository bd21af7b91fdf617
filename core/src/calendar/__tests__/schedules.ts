import { getMarketSchedule } from '..';
import { STARTING_CALENDARS } from '../../../../firebase/calendar';

export const SCHEDULES = {
  stock: getMarketSchedule(STARTING_CALENDARS, { exchange: 'NSE' }),
  auctionStock: getMarketSchedule(STARTING_CALENDARS, { exchange: 'NSE', hasClosingAuction: true }),
  currency: getMarketSchedule(STARTING_CALENDARS, { exchange: 'CDS' }),
  gold: getMarketSchedule(STARTING_CALENDARS, { exchange: 'MCX', symbol: 'GOLD' }),
  menthaOil: getMarketSchedule(STARTING_CALENDARS, { exchange: 'MCX', symbol: 'MENTHAOIL' }),
};

import { addDays } from '../../../utils/dates';

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** The preset periods of a statement. `getRange` takes today's calendar date. */
export const STATEMENT_PERIODS = {
  all: { label: 'All', getRange: () => ({}) },
  thisMonth: {
    label: 'This month',
    getRange: today => ({ from: getMonthStart(today), to: today }),
  },
  lastMonth: {
    label: 'Last month',
    getRange: today => {
      const to = addDays(getMonthStart(today), -1);
      return { from: getMonthStart(to), to };
    },
  },
};

import { useFormatter } from '../../../hooks/useFormatter';

interface LeaveYears {
  currentYear: number;
  /** The years that the server accepts: the last, the current and the next. */
  years: number[];
  dateLimits: { minimumDate: string; maximumDate: string };
}

export function useLeaveYears(): LeaveYears {
  const currentYear = Number(useFormatter().getToday().slice(0, 4));
  return {
    currentYear,
    years: [currentYear - 1, currentYear, currentYear + 1],
    dateLimits: {
      minimumDate: `${currentYear - 1}-01-01`,
      maximumDate: `${currentYear + 1}-12-31`,
    },
  };
}

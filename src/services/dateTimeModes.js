import { formatDate, formatTime } from '@src/format/dateTime';

/** How a DateTimeInput stores (`valueFormat`, in Luxon's tokens) and shows each kind of value. */
export const DATE_TIME_MODES = {
  date: {
    icon: 'calendar-outline',
    valueFormat: 'yyyy-MM-dd',
    formatValue: (date) => formatDate(date, 'medium'),
  },
  time: { icon: 'time-outline', valueFormat: 'HH:mm', formatValue: formatTime },
};

export const common = {
  appName: 'Roadtally',
  disclaimer:
    'Roadtally is an independent record of what you enter. It is not tied to any platform and gives no financial, tax, accounting, legal or investment advice.',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  chooseDate: 'Choose a date',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  needsConnection: 'Needs connection',
  noMatches: 'Nothing matches. Try another spelling.',
  none: 'None',
  notNow: 'Not now',
  openSettings: 'Open phone settings',
  optional: 'Optional',
  retry: 'Try again',
  save: 'Save',
  search: 'Search',
  unknownValue: '–',
  discard: {
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
} as const;

export const tabs = { Home: 'Home', Ledger: 'Ledger', Shifts: 'Shifts', Vehicle: 'Vehicle', More: 'More' } as const;

export const terms = {
  amount: 'Amount',
  category: 'Category',
  currency: 'Currency',
  dateTime: 'Date and time',
  distanceUnit: 'Distance unit',
  expense: 'Expense',
  expenses: 'Expenses',
  hours: 'Hours',
  income: 'Income',
  net: 'Net',
  netPerHour: 'Net per hour',
  netProfit: 'Net profit',
  noCategory: 'No category',
  noPlatform: 'No platform',
  noVehicle: 'No vehicle',
  note: 'Note',
  platform: 'Platform',
  platforms: 'Platforms',
  shift: 'Shift',
  vehicle: 'Vehicle',
} as const;

export const units = {
  mi: { symbol: 'mi', name: 'Miles', value: '{{value}} mi', netPer: 'Net per mile' },
  km: { symbol: 'km', name: 'Kilometres', value: '{{value}} km', netPer: 'Net per km' },
  duration: '{{hours}}h {{minutes}}m',
} as const;

export const periods = {
  label: 'Period',
  range: '{{start}} – {{end}}',
  returnToCurrent: 'Goes back to today',
  day: { name: 'Day', current: 'Today', last: 'Yesterday', previous: 'Previous day', next: 'Next day' },
  week: { name: 'Week', current: 'This week', last: 'Last week', previous: 'Previous week', next: 'Next week' },
  month: { name: 'Month', current: 'This month', last: 'Last month', previous: 'Previous month', next: 'Next month' },
  year: { name: 'Year', current: 'This year', last: 'Last year', previous: 'Previous year', next: 'Next year' },
} as const;

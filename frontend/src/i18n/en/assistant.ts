export const assistant = {
  title: 'Assistant',
  emptyTitle: 'Ask about your records',
  emptyMessage: 'Income, costs, hours, distance, limits and savings, for any period. Up to {{limit}} questions a day.',
  question: 'Your question',
  placeholder: 'Ask a question',
  send: 'Send',
  pending: 'Checking your records…',
  offline: 'Ask again when you have signal.',
} as const;

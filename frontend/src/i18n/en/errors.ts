export const errors = {
  connection: "Needs connection. We couldn't reach Roadtally, so check your signal and try again.",
  server: 'Roadtally had a problem on our side. Nothing was lost. Try again in a moment.',
  storage: "Your phone couldn't save this. Free up some storage and try again.",
  deletedTitle: 'No longer here',
  deleted: 'This was deleted, here or on another phone.',
  readTitle: "Couldn't load this",
  readMessage: "Your phone couldn't read its records just now. Nothing has been changed.",
  crashTitle: 'This screen stopped working',
  crashMessage: 'Your saved records are safe. Try again, or go to another screen.',
  api: {
    email_taken: 'This email already has an account. Sign in, or get a code by email.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    invalid_credentials: "That email and password don't match. Check them, or get a code by email.",
    mail_unavailable: "We couldn't send the email just now. Try again in a few minutes.",
    rate_limited: 'Too many tries. Wait a while, then try again.',
    too_large: 'That file is too large to send.',
    unauthorized: 'Your sign-in has expired. Sign in again from Home; your records are safe.',
    unsupported_file: "That file isn't a photo we can read.",
  },
} as const;

export const validation = {
  required: 'Fill this in.',
  tooLong: 'Use {{max}} characters or fewer.',
  futureDate: "The date can't be more than a day ahead.",
  amount: {
    required: 'Enter an amount.',
    notNumber: 'Enter a number, like {{example}}.',
    negative: 'Enter the amount without a minus sign.',
    zero: 'The amount must be more than zero.',
    tooLarge: 'That amount is too large. Check the digits.',
    tooManyDecimals: '{{currency}} has {{decimals}} decimals. Write it like {{example}}.',
    ambiguousSeparator: "It's unclear whether that separates thousands or decimals. Write it like {{example}}.",
  },
  reading: {
    required: 'Enter the reading.',
    notNumber: 'Enter a number, like {{example}}.',
    negative: 'Enter it without a minus sign.',
    tooLarge: 'That number is too large. Check the digits.',
    tooManyDecimals: 'That has too many decimals. Write it like {{example}}.',
    ambiguousSeparator: "It's unclear whether that separates thousands or decimals. Write it like {{example}}.",
  },
} as const;

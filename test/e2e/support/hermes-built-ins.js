// Runs in the page before the app, so that using a built-in that Hermes lacks fails a browser test.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;

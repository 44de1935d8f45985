import fc from 'fast-check';

fc.configureGlobal({ seed: 20270131 });

// Hermes lacks these APIs. Deleting them makes a test fail where a phone would.
delete Intl.Segmenter;
delete Intl.PluralRules;
delete Intl.DisplayNames;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.supportedValuesOf;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.Iterator;
delete globalThis.Temporal;

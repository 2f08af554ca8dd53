import type { ExtractedField } from '@roadtally/domain/scan/extraction';

import { CONFIDENCE } from './confidence';
import { createLabelPattern } from './labels';

// "Uber Eats" precedes "Uber" because the first match wins.
const PLATFORM_NAMES = `Uber Eats, Uber, Lyft, DoorDash, Instacart, Grubhub, Amazon Flex, Spark, Shipt, Gopuff, Roadie, Bolt,
  Deliveroo, Just Eat, Stuart, Evri, Glovo, Wolt, Freenow, Lieferando, Flink, Pyszne, Foodora, foodpanda, Grab, Gojek,
  Lalamove, inDrive, DiDi, Cabify, Rappi, iFood, Ola, Rapido, Swiggy, Zomato, Blinkit, Zepto, Careem, Talabat`;
const NAME_PATTERNS = PLATFORM_NAMES.split(/,\s+/).map((name): [string, RegExp] => [
  name,
  new RegExp(`\\b(?:${createLabelPattern(name.toLowerCase()).source})\\b`),
]);

/** Earnings screens rarely show their own brand, but some wording is particular to one platform. */
const WORDING_PATTERNS: [string, RegExp][] = [
  ['DoorDash', createLabelPattern('dasher, dash, dashes, peak pay')],
  ['Instacart', createLabelPattern('batch')],
  ['Grubhub', createLabelPattern('gh, mission pay')],
  ['Lyft', createLabelPattern('express pay, ride earnings')],
  ['Skip', createLabelPattern('skip the dishes')],
  ['Uber', createLabelPattern('net fare')],
];

// These can appear on any screen, as in "Grab a shift" or "Hi Stuart".
const AMBIGUOUS_NAMES = ['Spark', 'Stuart', 'Grab', 'Ola', 'Rapido', 'Flink'];

export function findPlatform(labels: string[]): ExtractedField<string> | undefined {
  const listNames = (patterns: [string, RegExp][]): string[] => [
    ...new Set(labels.flatMap((label) => patterns.find(([, pattern]) => pattern.test(label))?.[0] ?? [])),
  ];
  const printedNames = listNames(NAME_PATTERNS);
  const distinctiveNames = printedNames.filter((name) => !AMBIGUOUS_NAMES.includes(name));
  const [value] = [...distinctiveNames, ...listNames(WORDING_PATTERNS), ...printedNames];
  if (value === undefined) return undefined;
  return { value, confidence: distinctiveNames.length === 1 ? CONFIDENCE.clear : CONFIDENCE.likely };
}

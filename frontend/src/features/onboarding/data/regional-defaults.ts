import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from '@roadtally/domain/records/account';
import countryToCurrency from 'country-to-currency';

const MILE_REGIONS = new Set(['US', 'GB', 'LR', 'MM', 'PR']);
const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;
// For other languages without a region, the language code is also the region code (de, fr, pl).
const REGION_BY_LANGUAGE: Partial<Record<string, string>> = {
  en: 'US',
  ja: 'JP',
  ko: 'KR',
  hi: 'IN',
  sv: 'SE',
  da: 'DK',
  cs: 'CZ',
  uk: 'UA',
  el: 'GR',
  vi: 'VN',
  zh: 'CN',
  ar: 'SA',
};

const DEFAULT_PLATFORMS = ['Uber', 'Uber Eats', 'Bolt', 'Deliveroo', 'Glovo', 'Wolt', 'Grab', 'inDrive'];
const PLATFORMS_BY_REGION: Partial<Record<string, string[]>> = {
  US: ['Uber', 'Lyft', 'DoorDash', 'Uber Eats', 'Instacart', 'Grubhub', 'Amazon Flex', 'Spark', 'Shipt'],
  CA: ['Uber', 'Lyft', 'DoorDash', 'Uber Eats', 'Skip', 'Instacart', 'Amazon Flex'],
  GB: ['Uber', 'Bolt', 'Deliveroo', 'Uber Eats', 'Just Eat', 'Amazon Flex', 'Stuart', 'Evri'],
  AU: ['Uber', 'DiDi', 'Uber Eats', 'DoorDash', 'Amazon Flex'],
  DE: ['Uber', 'Bolt', 'Freenow', 'Lieferando', 'Wolt', 'Uber Eats', 'Flink'],
  IN: ['Uber', 'Ola', 'Rapido', 'Swiggy', 'Zomato', 'Blinkit', 'Zepto', 'Porter'],
  BR: ['Uber', '99', 'iFood', 'Rappi', 'inDrive', 'Lalamove'],
  JP: ['Uber Eats', 'Demae-can', 'menu', 'Amazon Flex', 'PickGo'],
  PH: ['Grab', 'foodpanda', 'Lalamove', 'Angkas', 'JoyRide', 'Move It'],
};

interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export function getRegionalDefaults({
  languageTag,
  regionCode,
}: DeviceLocale): DisplaySettings & { platformNames: string[] } {
  const language = languageTag.slice(0, 2);
  const region =
    regionCode ?? /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? REGION_BY_LANGUAGE[language] ?? language.toUpperCase();
  return {
    currency: CURRENCY_BY_REGION[region] ?? DEFAULT_DISPLAY_SETTINGS.currency,
    distanceUnit: MILE_REGIONS.has(region) ? 'mi' : 'km',
    platformNames: PLATFORMS_BY_REGION[region] ?? DEFAULT_PLATFORMS,
  };
}

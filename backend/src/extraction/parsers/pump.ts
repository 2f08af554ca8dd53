import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { ReadingHints } from '../photo-reader';
import type { TextSpan } from '../text';
import { getAmountDecimals } from './amounts';
import { CONFIDENCE } from './confidence';
import { countKindTerms, resemblesOtherKind } from './document-kind';
import { matchesSaleAmount } from './fuel-sale';
import { type Figure, type FigureValue, groupFigures, listFigureValues, listUnitPrices } from './pump-figures';

const MAX_FIGURE_COUNT = 8;
const MAX_VALUES_PER_FIGURE = 4;
const MAX_VOLUME = 300;
/** A close-up without labels shows no more than the amount, the volume and a price. */
const MAX_UNLABELED_FIGURE_COUNT = 4;
/** Currencies in which a liter or a gallon costs between the bounds below. */
const LOW_PRICE_CURRENCIES = new Set(['USD', 'CAD', 'EUR', 'GBP', 'CHF', 'AUD', 'NZD', 'MYR', 'PLN', 'BRL']);
const LOW_PRICE_RANGE = { min: 0.8, max: 9 };
const SMALL_PRINT_RATIO = 0.4;
const MAX_PRICE_HEIGHT_RATIO = 1.2;
/** Stray readings are so many that a few of them match a price by chance. */
const MIN_CONFIRMED_VOTES = 0.8;
const PRICE_MATCH_SCORE = 3;

interface Sale {
  amount: FigureValue;
  volume: FigureValue;
  matchesPrice: boolean;
  score: number;
}

/** The amount and the volume are the largest figures, one above the other; the amount is nearly always on top. */
function scoreLayout({ box: amount }: Figure, { box: volume }: Figure, maxHeight: number): number | undefined {
  const height = (amount.height + volume.height) / 2;
  const distance = (volume.centerY - amount.centerY) / height;
  const isAligned = Math.abs(amount.centerX - volume.centerX) < (amount.width + volume.width) / 2;
  if (!isAligned || Math.abs(distance) < 0.5 || Math.abs(distance) > 4) return undefined;
  return (3 * Math.min(amount.height, volume.height)) / maxHeight + (distance > 0 ? 2 : 0) - Math.abs(distance) / 2;
}

/** Most fuel prices end in nine tenths of a cent, which checks a sale whose price is not in the photo. */
function impliesNineTenthsPrice(amount: FigureValue, volume: FigureValue): boolean {
  const nearestPrice = Math.round((100 * amount.value) / volume.value) / 100 - 0.001;
  return matchesSaleAmount(amount.value, volume, nearestPrice);
}

function listSales(amountFigure: Figure, volumeFigure: Figure, figures: Figure[], hints: ReadingHints): Sale[] {
  const layoutScore = scoreLayout(amountFigure, volumeFigure, Math.max(...figures.map(({ box }) => box.height)));
  if (layoutScore === undefined) return [];
  const listValues = (figure: Figure, ...decimalCounts: number[]): FigureValue[] =>
    decimalCounts.flatMap((decimals) => listFigureValues(figure, decimals).slice(0, MAX_VALUES_PER_FIGURE));
  // The product is the same with volume and price swapped, but a price is never between the other two.
  const prices = figures
    .filter(({ box }) => (box.centerY - amountFigure.box.centerY) * (box.centerY - volumeFigure.box.centerY) > 0)
    .filter(({ box }) => box.height <= MAX_PRICE_HEIGHT_RATIO * amountFigure.box.height)
    .flatMap(listUnitPrices);
  const usualVolumeDecimals = hints.currency === 'USD' || hints.currency === 'CAD' ? 3 : 2;

  return listValues(amountFigure, getAmountDecimals(hints)).flatMap((amount) =>
    listValues(volumeFigure, 2, 3).flatMap((volume) => {
      const unitPrice = amount.value / volume.value;
      const isPriceInRange = unitPrice >= LOW_PRICE_RANGE.min && unitPrice <= LOW_PRICE_RANGE.max;
      if (volume.value > MAX_VOLUME || (LOW_PRICE_CURRENCIES.has(hints.currency ?? '') && !isPriceInRange)) return [];
      const matchesPrice = prices.some((price) => matchesSaleAmount(amount.value, volume, price));
      const priceScore = (matchesPrice ? PRICE_MATCH_SCORE : 0) + Number(impliesNineTenthsPrice(amount, volume));
      const voteScore = Math.log(amount.votes * volume.votes) / 2 + (volume.decimals === usualVolumeDecimals ? 0.3 : 0);
      return [{ amount, volume, matchesPrice, score: layoutScore + voteScore + priceScore }];
    }),
  );
}

/** `spans` can hold several readings of the same figure, which vote. */
export function parsePump(spans: TextSpan[], hints: ReadingHints): ExtractedFields {
  const allFigures = groupFigures(spans).sort((a, b) => b.box.height - a.box.height);
  const hasLabels = countKindTerms(spans, 'fuel') > 0;
  // A pump's small print has receipt wording too, such as "See cashier".
  const largeSpans = spans.filter(({ height }) => height >= SMALL_PRINT_RATIO * (allFigures[0]?.box.height ?? 0));
  if (resemblesOtherKind(largeSpans, 'fuel', ['receipt', 'statement', 'odometer'])) return {};
  if (!hasLabels && allFigures.length > MAX_UNLABELED_FIGURE_COUNT) return {};

  const figures = allFigures.slice(0, MAX_FIGURE_COUNT);
  const decimals = getAmountDecimals(hints);
  const [sale] = figures
    .flatMap((amountFigure) => figures.flatMap((volumeFigure) => listSales(amountFigure, volumeFigure, figures, hints)))
    .sort((a, b) => b.score - a.score);
  if (sale === undefined) {
    const [amount] = hasLabels ? figures.flatMap((figure) => listFigureValues(figure, decimals)) : [];
    return amount
      ? { amountMinor: { value: Math.round(amount.value * 10 ** decimals), confidence: CONFIDENCE.guessed } }
      : {};
  }
  // A ghost segment can make every reading agree on a wrong digit, so only volume × price confirms a sale.
  const isConfirmed = sale.matchesPrice && Math.min(sale.amount.votes, sale.volume.votes) >= MIN_CONFIRMED_VOTES;
  const confidence = isConfirmed ? CONFIDENCE.confirmed : CONFIDENCE.likely;
  return {
    amountMinor: { value: Math.round(sale.amount.value * 10 ** decimals), confidence },
    volume: { value: sale.volume.value, confidence },
  };
}

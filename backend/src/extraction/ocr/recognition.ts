import type { TextSpan } from '../text';
import type { Box } from './box';
import { cropRaster } from './crop';
import type { RasterFilter } from './filters';
import { type Normalization, type OcrModels, runModel } from './models';
import type { Raster } from './raster';

const NORMALIZATION: Normalization = { mean: [0.5, 0.5, 0.5], deviation: [0.5, 0.5, 0.5] };
const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 32;
const MAX_INPUT_WIDTH = 1600;
/** The model often ranks a space below the blank, so this much probability already counts as one. */
const MIN_SPACE_PROBABILITY = 0.2;

type DecodedText = Pick<TextSpan, 'text' | 'probabilities'>;

/** Greedy CTC decoding, restricted to `classIndexes`. */
function decodeText(output: Float32Array, characters: string[], classIndexes: number[]): DecodedText {
  let text = '';
  const probabilities: number[] = [];
  let previousIndex = 0;
  let isAfterSpace = false;
  for (let offset = 0; offset < output.length; offset += characters.length) {
    const step = output.subarray(offset, offset + characters.length);
    const bestIndex = classIndexes.reduce((best, index) => ((step[index] ?? 0) > (step[best] ?? 0) ? index : best), 0);
    const probability = step[bestIndex] ?? 0;
    if (bestIndex === 0 || (step.at(-1) ?? 0) > probability) {
      isAfterSpace ||= text !== '' && (step.at(-1) ?? 0) > MIN_SPACE_PROBABILITY;
      previousIndex = 0;
    } else if (bestIndex === previousIndex) {
      probabilities.push(Math.max(probabilities.pop() ?? 0, probability));
    } else {
      text += `${isAfterSpace ? ' ' : ''}${characters[bestIndex]}`;
      probabilities.push(...(isAfterSpace ? [1, probability] : [probability]));
      isAfterSpace = false;
      previousIndex = bestIndex;
    }
  }
  return { text, probabilities };
}

export interface RecognitionOptions {
  /** Below 1, compresses the line horizontally. Inference time is proportional to it. */
  widthScale?: number;
  /** Applied to the cropped line before inference. */
  filter?: RasterFilter;
}

export async function recognizeText(
  models: OcrModels,
  raster: Raster,
  box: Box,
  { widthScale = 1, filter }: RecognitionOptions = {},
): Promise<TextSpan> {
  const width = Math.round((box.width / box.height) * INPUT_HEIGHT * widthScale);
  const line = cropRaster(raster, box, Math.min(Math.max(width, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH), INPUT_HEIGHT);
  const output = await runModel(models.recognition, filter ? await filter(line) : line, NORMALIZATION);
  return { ...box, ...decodeText(output, models.characters, models.latinClassIndexes) };
}

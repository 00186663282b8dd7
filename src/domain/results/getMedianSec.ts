import { getElement } from '../getElement';

/** Returns the median of the non-empty `valuesSec`, rounded to whole seconds. */
export function getMedianSec(valuesSec: readonly number[]): number {
  const sortedValues = [...valuesSec].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerSec = getElement(sortedValues, Math.floor(middleIndex));
  const upperSec = getElement(sortedValues, Math.ceil(middleIndex));
  return Math.round((lowerSec + upperSec) / 2);
}

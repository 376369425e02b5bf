import {formatCount} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';

/** "WZ-0877 · 8,500 strikes". */
export function describeEntry(
  toolNumber: string | undefined,
  strikes: number,
): string {
  return joinDetails(toolNumber, formatCount(strikes, 'strike'));
}

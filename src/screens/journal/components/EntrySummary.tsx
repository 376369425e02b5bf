import type {ReactNode} from 'react';
import {IconTile, ListRow, Stack, Text} from '../../../components/ui';
import {calculateScrapPct, isScrapHigh} from '../../../domain/journal/scrap';
import type {JournalEntry} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectSettings} from '../../../redux/settings/selectors';
import {formatDecimal, formatInteger} from '../../../utils/numberFormat';

interface Props {
  entry: JournalEntry;
  title: string;
  subtitle: string;
}

/** The shift, strikes and scrap rate of one entry. */
export function EntrySummary({entry, title, subtitle}: Props): ReactNode {
  const isHigh = useAppSelector(state =>
    isScrapHigh(entry, selectSettings(state).highScrapPct),
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile letter={entry.shift} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong">{formatInteger(entry.strikes)}</Text>
          <Text
            variant={isHigh ? 'badge' : 'caption'}
            color={isHigh ? 'warning' : 'secondary'}>
            {entry.scrap === 0
              ? 'No scrap'
              : `${formatDecimal(calculateScrapPct(entry))}% scrap`}
          </Text>
        </Stack>
      }
    />
  );
}

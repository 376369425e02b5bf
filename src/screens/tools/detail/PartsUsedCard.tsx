import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Button, Card, DividedStack, ListRow} from '../../../components/ui';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolPartUsage} from '../../../redux/parts/selectors';
import {formatCount, formatInteger} from '../../../utils/numberFormat';

interface Props {
  toolId: string;
}

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function PartsUsedCard({toolId}: Props): ReactNode {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const usages = useAppSelector(state => selectToolPartUsage(state, toolId));
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);

  if (usages.length === 0) {
    return null;
  }
  return (
    <Card
      title="Parts used"
      caption={formatMoney(sumBy(usages, usage => usage.costCents))}>
      <DividedStack>
        {usages.slice(0, visibleRowCount).map(({part, qty, costCents}) => (
          <ListRow
            key={part.id}
            title={part.name}
            subtitle={`${formatCount(qty, 'piece')} · ${formatInteger(part.stock)} in stock`}
            subtitleColor={part.stock < 0 ? 'danger' : undefined}
            value={formatMoney(costCents)}
            hasChevron
            onPress={() => navigation.navigate('PartDetail', {partId: part.id})}
          />
        ))}
      </DividedStack>
      {usages.length > visibleRowCount && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

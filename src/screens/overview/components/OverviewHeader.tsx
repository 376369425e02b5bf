import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {TabHeader} from '../../../components/layout';
import {IconButton} from '../../../components/ui';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useAppSelector} from '../../../redux/hooks';
import {selectOpenSignalCount} from '../../../redux/signals/selectors';
import {formatLongDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';

export function OverviewHeader(): ReactNode {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const signalCount = useAppSelector(selectOpenSignalCount);
  return (
    <TabHeader title="Overview" overline={formatLongDate(today, today)}>
      <IconButton
        icon="Bell"
        label={
          signalCount > 0
            ? `Signals, ${formatInteger(signalCount)} open`
            : 'Signals'
        }
        badgeCount={signalCount}
        onPress={() => navigation.navigate('Signals')}
      />
      <IconButton
        icon="Settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button, MessageCard} from '../../components/ui';
import {useAppSelector} from '../../redux/hooks';
import {selectParts} from '../../redux/parts/selectors';
import {SearchableListScreen} from '../shared/SearchableListScreen';
import {PartCard} from './components/PartCard';
import {PART_LIST} from './partFiltering';

export function PartsScreen(): ReactNode {
  const navigation = useNavigation();
  const parts = useAppSelector(selectParts);
  const openPartForm = (): void => navigation.navigate('PartForm', {});
  return (
    <SearchableListScreen
      title="Parts"
      definition={PART_LIST}
      items={parts}
      renderItem={part => <PartCard part={part} />}
      emptyState={
        <MessageCard
          icon="Package"
          title="No spare parts yet"
          message="Add the punches, springs and guides that you keep. Orders then draw them from stock, and you are told when to reorder.">
          <Button label="Add first part" icon="Plus" onPress={openPartForm} />
        </MessageCard>
      }
      onAdd={openPartForm}
    />
  );
}

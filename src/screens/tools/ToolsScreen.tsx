import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useAppSelector} from '../../redux/hooks';
import {selectAllToolFigures} from '../../redux/tools/figureSelectors';
import {SearchableListScreen} from '../shared/SearchableListScreen';
import {FirstToolCard} from './components/FirstToolCard';
import {ToolCard} from './components/ToolCard';
import {TOOL_LIST} from './toolFiltering';

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const allFigures = useAppSelector(selectAllToolFigures);
  return (
    <SearchableListScreen
      title="Tools"
      definition={TOOL_LIST}
      items={allFigures}
      renderItem={figures => <ToolCard figures={figures} />}
      emptyState={<FirstToolCard />}
      onAdd={() => navigation.navigate('ToolForm', {})}
    />
  );
}

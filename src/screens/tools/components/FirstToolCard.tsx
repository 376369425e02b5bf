import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button, MessageCard} from '../../../components/ui';

/** The empty state of an archive without tools. */
export function FirstToolCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <MessageCard
      icon="Anvil"
      title="Start your strike archive"
      message="Add a tool with its service interval. Strikebook then counts its strikes and tells you when it is due.">
      <Button
        label="Add first tool"
        icon="Plus"
        onPress={() => navigation.navigate('ToolForm', {})}
      />
    </MessageCard>
  );
}

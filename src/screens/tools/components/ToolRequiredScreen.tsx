import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Screen, ScrollContent, StackHeader} from '../../../components/layout';
import {Button, MessageCard} from '../../../components/ui';

interface Props {
  /** The title of the form that needs a tool. */
  title: string;
}

/** Rendered in place of a form for a new entry or order while no tool can take one. */
export function ToolRequiredScreen({title}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader isForm title={title} />}>
      <ScrollContent>
        <MessageCard
          icon="Anvil"
          title="Add a tool first"
          message="Strikes and orders belong to a tool, and none is in use yet.">
          <Button
            label="Add tool"
            icon="Plus"
            onPress={() =>
              navigation.navigate('ToolForm', {shouldReturn: true})
            }
          />
        </MessageCard>
      </ScrollContent>
    </Screen>
  );
}

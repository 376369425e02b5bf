import type {ReactNode} from 'react';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';
import {TabHeader} from './TabHeader';

interface Props {
  title: string;
  /** A `MessageCard` with the first step. */
  children: ReactNode;
}

/** A list tab without records. It has no filters and no floating button. */
export function EmptyTabScreen({title, children}: Props): ReactNode {
  return (
    <Screen header={<TabHeader title={title} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

import type {ReactNode} from 'react';
import {MessageCard} from '../../../components/ui';

export function AllClearCard(): ReactNode {
  return (
    <MessageCard
      icon="CircleCheck"
      tone="success"
      title="All clear"
      message="Nothing needs you right now. Signals about service, scrap, stock, spend and downtime appear here."
    />
  );
}

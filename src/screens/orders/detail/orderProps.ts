import type {Order, Tool} from '../../../domain/records';

/** An order and the tool that it belongs to. */
export interface OrderProps<Row extends Order = Order> {
  order: Row;
  tool: Tool;
}

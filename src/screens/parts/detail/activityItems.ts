import type {
  PartDemand,
  StockMovement,
} from '../../../domain/parts/partActivity';

/** An open order's line, a draw or a purchase. */
type Activity = PartDemand['lines'][number] | StockMovement;

/** One row of a card on Part detail. */
export interface ActivityItem {
  id: string;
  activity: Activity;
  cardTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

export function listActivityItems(
  cardTitle: string,
  activities: readonly Activity[],
): ActivityItem[] {
  return activities.map((activity, index) => ({
    id: 'order' in activity ? activity.order.id : activity.purchase.id,
    activity,
    cardTitle,
    isFirst: index === 0,
    isLast: index === activities.length - 1,
  }));
}

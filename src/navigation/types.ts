import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Month} from '../domain/dates';
import type {OrderType} from '../domain/records';

export type TabParamList = {
  Overview: undefined;
  Tools: undefined;
  Journal: undefined;
  Orders: undefined;
  Parts: undefined;
  /** Without `month`, the current month. */
  Costs: {month?: Month} | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ToolDetail: {toolId: string};
  /** `shouldReturn` goes back after saving, to the form that needed the tool. */
  ToolForm: {toolId?: string; duplicateOfId?: string; shouldReturn?: boolean};
  ToolJournal: {toolId: string};
  ToolOrders: {toolId: string};
  EntryForm: {entryId?: string; entryMonth?: Month; toolId?: string};
  OrderDetail: {orderId: string};
  OrderForm: {orderId?: string; toolId?: string; type?: OrderType};
  PartDetail: {partId: string};
  PartForm: {partId?: string; shouldReturn?: boolean};
  Purchases: {month: Month};
  ToolRanking: {month: Month};
  Signals: undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types every `useNavigation()` call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

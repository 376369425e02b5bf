import {costViews} from './costViews';
import {journalViews} from './journalViews';
import {orderViews} from './orderViews';
import {overviewViews} from './overviewViews';
import {partViews} from './partViews';
import {settingsViews} from './settingsViews';
import {startupViews} from './startupViews';
import {toolViews} from './toolViews';

export const allViews = [
  ...startupViews,
  ...overviewViews,
  ...toolViews,
  ...journalViews,
  ...orderViews,
  ...partViews,
  ...costViews,
  ...settingsViews,
];

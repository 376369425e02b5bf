import {journalViews} from './journalViews';
import {startupViews} from './startupViews';
import {toolViews} from './toolViews';

export const allViews = [...startupViews, ...toolViews, ...journalViews];

import type { ScreensOf } from '@/hooks/routing';

import type { groupRoutes } from '../routes';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupFormScreen } from './GroupFormScreen';
import { MembersScreen } from './MembersScreen';
import { OperationScreen } from './OperationScreen';
import { OperationSheet } from './OperationSheet';
import { PickScreen } from './PickScreen';
import { TagRangeSheet } from './TagRangeSheet';

export const groupScreens: ScreensOf<typeof groupRoutes> = {
  Operation: () => OperationScreen,
  OperationForm: () => OperationSheet,
  GroupForm: () => GroupFormScreen,
  GroupDetail: () => GroupDetailScreen,
  GroupMembers: () => MembersScreen,
  GroupPick: () => PickScreen,
  GroupTagRange: () => TagRangeSheet,
};

import type { ApprovalKind } from '../../api/generated';
import { ApprovalHistoryScreen } from '../../screens/approvals/ApprovalHistoryScreen';
import type { RouteGroup } from './RouteGroup';

export type ApprovalParamList = {
  ApprovalHistory: { kind: ApprovalKind };
};

export const approvalRoutes: RouteGroup<ApprovalParamList> = {
  ApprovalHistory: ApprovalHistoryScreen,
};

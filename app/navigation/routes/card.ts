import type { RouteGroup } from './RouteGroup';

export type CardParamList = {
  MyCard: undefined;
  Cards: undefined;
  Card: { cardId: string };
  IssueCard: { userId?: string } | undefined;
  Scanner: undefined;
};

export const cardRoutes: RouteGroup<CardParamList> = {};

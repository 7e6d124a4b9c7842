import { CardScreen } from '../../screens/cards/CardScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';
import { IssueCardScreen } from '../../screens/cards/IssueCardScreen';
import { MyCardScreen } from '../../screens/cards/MyCardScreen';
import { ScannerScreen } from '../../screens/scanner/ScannerScreen';
import type { RouteGroup } from './RouteGroup';

export type CardParamList = {
  MyCard: undefined;
  Cards: undefined;
  Card: { cardId: string };
  IssueCard: { userId?: string; recipients?: 'everyone' } | undefined;
  Scanner: undefined;
};

export const cardRoutes: RouteGroup<CardParamList> = {
  MyCard: MyCardScreen,
  Cards: CardsScreen,
  Card: CardScreen,
  IssueCard: IssueCardScreen,
  Scanner: ScannerScreen,
};

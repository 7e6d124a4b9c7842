import { PeopleImportScreen } from '../../screens/peopleImport/PeopleImportScreen';
import type { RouteGroup } from './RouteGroup';

export type PeopleImportParamList = {
  PeopleImport: undefined;
};

export const peopleImportRoutes: RouteGroup<PeopleImportParamList> = {
  PeopleImport: PeopleImportScreen,
};

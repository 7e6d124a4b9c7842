import type { RouteGroup } from './RouteGroup';

export type PeopleImportParamList = {
  PeopleImport: undefined;
};

export const peopleImportRoutes: RouteGroup<PeopleImportParamList> = {};

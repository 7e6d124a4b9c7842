import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from '../../hooks/navigation';

/** The screen component of each stack route in a feature's `ParamList`. */
export type RouteGroup<ParamList> = {
  [Name in keyof ParamList & RouteName]: ComponentType<ScreenProps<Name>>;
};

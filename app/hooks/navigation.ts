import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

// app/navigation declares the global list, so lower layers get route types without importing it.
type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type RouteName = keyof ParamList;

export type AppNavigation = StackNavigationProp<ParamList>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<ParamList, Name>;
  navigation: StackNavigationProp<ParamList, Name>;
}

/** Returns the typed stack navigation, with `replace`, `push` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

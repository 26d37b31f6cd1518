import type {StackScreenProps} from '@react-navigation/stack';

type ColleagueRoutes = {
  Colleagues: undefined;
  Colleague: {id: string};
};

export type ColleagueScreenProps<Name extends keyof ColleagueRoutes> =
  StackScreenProps<ColleagueRoutes, Name>;

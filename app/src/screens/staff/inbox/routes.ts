import type {StackScreenProps} from '@react-navigation/stack';

/** The inbox and the earlier visits are each such a stack. */
type VisitRoutes = {
  Visits: undefined;
  Notice: {visitId: string};
};

export type VisitScreenProps<Name extends keyof VisitRoutes> = StackScreenProps<
  VisitRoutes,
  Name
>;

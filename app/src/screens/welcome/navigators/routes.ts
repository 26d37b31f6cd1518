import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

export type WelcomeRoutes = {
  Server: undefined;
  Mode: undefined;
  SetUp: undefined;
  Pair: undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  SetPassword: undefined;
};

export const WELCOME_PATHS = {
  Mode: 'welcome',
  SetUp: 'setup',
  Pair: 'pair',
  SignIn: 'sign-in',
  ForgotPassword: 'forgot-password',
  SetPassword: 'password',
};

export function useWelcomeNavigation(): StackNavigationProp<WelcomeRoutes> {
  return useNavigation();
}

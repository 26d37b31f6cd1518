import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {VisitScreenProps} from './routes';

export function useOpenNotice(): (visitId: string) => void {
  const {navigate} = useNavigation<VisitScreenProps<'Visits'>['navigation']>();
  return useCallback((visitId) => navigate('Notice', {visitId}), [navigate]);
}

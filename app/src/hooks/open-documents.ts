import { StackActions, useNavigation } from '@react-navigation/native';
import { type ListFilters, replaceFilters } from '../store/document-filters';

/** Gives a function that opens the Documents tab with just these filters. */
export function useOpenDocuments(): (filters: ListFilters) => void {
  const navigation = useNavigation();
  return (filters) => {
    replaceFilters(filters);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Documents' }));
  };
}

import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../navigation/routes';
import type { Subject } from '../utils/watchlist/subjects';

/** Returns a function that opens a catalyst's or a list's own screen. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useNavigation<Navigation>();
  return ({ kind, id }) =>
    navigation.navigate(kind === 'catalyst' ? 'Catalyst' : 'PriceListEditor', { id });
}

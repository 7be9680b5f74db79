import type { SectionIdentity } from '@/features/records/types/records.types';
import { useRootNavigation } from '@/navigation/use-root-navigation';

/** The route carries the identity, so the screen keeps its title if the section is delisted while open. */
export function useOpenSection(): (section: SectionIdentity) => void {
  const navigation = useRootNavigation();
  return ({ id, road, direction, startName, endName }) =>
    navigation.navigate('SectionDetail', { id, road, direction, startName, endName });
}

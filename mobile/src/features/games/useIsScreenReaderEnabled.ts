import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** Reads the setting again at each mount, which in a game is each round. */
export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const { data: isEnabled = false } = useQuery({
    queryKey: ['isScreenReaderEnabled'],
    queryFn: () => screenReader.readIsEnabled(),
    staleTime: 0,
  });
  return isEnabled;
}

import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Logger } from '../../services/device';

/** All data is local and changes only through commands, so a query stays fresh until one runs. */
export function createQueryClient(logger: Logger): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => logger.logError('command failed', error),
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}

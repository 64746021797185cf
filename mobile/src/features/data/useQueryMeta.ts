import {
  NavigationContainerRefContext,
  NavigationRouteContext,
  type NavigationState,
} from '@react-navigation/native';
import type { QueryMeta } from '@tanstack/react-query';
import { useContext } from 'react';
import type { DataType } from '../../database/openDatabase';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn: DataType[]; isScreenVisible: () => boolean };
  }
}

/** The top route, and the one that closing it reveals. */
const VISIBLE_ROUTE_COUNT = 2;

function isRouteVisible(rootState: NavigationState, routeKey: string): boolean {
  return rootState.routes.slice(-VISIBLE_ROUTE_COUNT).some(({ key, state: tabState }) => {
    const selectedTab = tabState?.routes[tabState.index ?? 0];
    return key === routeKey || selectedTab?.key === routeKey;
  });
}

/** Describes a query to `invalidateDatabaseQueries`. A query outside any screen counts as visible. */
export function useQueryMeta(dependsOn: DataType[]): QueryMeta {
  const container = useContext(NavigationContainerRefContext);
  const route = useContext(NavigationRouteContext);

  function isScreenVisible(): boolean {
    const rootState = container?.getRootState();
    return !rootState || !route || isRouteVisible(rootState, route.key);
  }

  return { dependsOn, isScreenVisible };
}

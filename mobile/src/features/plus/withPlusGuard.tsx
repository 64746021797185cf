import { Activity, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ScreenBannerContext } from '../../components/layout/StackScreen';
import { BlockedWriteContext } from '../data/useCommitChanges';
import { useHasRecords, type StoredType } from '../data/useHasRecords';
import { ExpiredEntitlementBanner } from './ExpiredEntitlementBanner';
import { Paywall } from './Paywall';
import { useEntitlement, useOpenPaywall } from './useEntitlement';

function PlusGuard({
  dataTypes,
  children,
}: {
  dataTypes: StoredType[];
  children: ReactNode;
}): ReactElement {
  const { plus } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const hasData = useHasRecords(dataTypes);
  const isAccessible = plus || hasData === true;
  // A screen that locks while it is open is hidden, not unmounted, so that unsaved input survives
  // until a purchase or renewal.
  const [wasAccessible, setWasAccessible] = useState(isAccessible);
  if (isAccessible && !wasAccessible) setWasAccessible(true);

  return (
    <>
      {!plus && hasData === false && <Paywall />}
      {wasAccessible && (
        <Activity mode={isAccessible ? 'visible' : 'hidden'}>
          <BlockedWriteContext value={plus ? null : openPaywall}>
            <ScreenBannerContext value={plus ? null : <ExpiredEntitlementBanner />}>
              {children}
            </ScreenBannerContext>
          </BlockedWriteContext>
        </Activity>
      )}
    </>
  );
}

/**
 * The one guard of every Plus route. Without Plus, a screen that has records of `dataTypes` opens
 * read-only: it shows a banner, and any commit inside it opens the paywall. Any other screen shows
 * the paywall in its place, so a purchase reveals what was asked for. Editors pass no `dataTypes`.
 */
export function withPlusGuard<Props extends object>(
  Screen: ComponentType<Props>,
  dataTypes: StoredType[] = [],
): ComponentType<Props> {
  return function GuardedScreen(props: Props): ReactElement {
    return (
      <PlusGuard dataTypes={dataTypes}>
        <Screen {...props} />
      </PlusGuard>
    );
  };
}

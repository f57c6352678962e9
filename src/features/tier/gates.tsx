import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { countRecords } from '@/db/totals';
import { canCreateRecord, type RecordKind, type UpgradeReason } from '@/lib/tier';
import { selectIsPro, useEntitlementStore, useIsPro } from '@/state/entitlement';
import { useDatabaseQuery } from '@/state/queries';
import { QueryPage } from '@/ui/QueryPage';

import { buildUpgradeHref } from './upgradeRoute';

/** Wraps the screen at /<kind>/new, so that the free limit also applies to a deep link. */
export function CreationGate(props: { kind: RecordKind; children: ReactNode }): ReactNode {
  const { kind, children } = props;
  // The 'editor' scope is never reloaded, so the decision holds while the form is open.
  const isAllowedQuery = useDatabaseQuery(['editor', 'canCreate', kind], async (database) => {
    const isPro = selectIsPro(useEntitlementStore.getState());
    return canCreateRecord(kind, (await countRecords(database))[kind], isPro);
  });
  return (
    <QueryPage query={isAllowedQuery} notFoundKind="page">
      {(isAllowed) =>
        isAllowed ? children : <UpgradeRedirect reason={kind} path={`/${kind}/new`} />
      }
    </QueryPage>
  );
}

/** Wraps the Pro-only screen at /<feature>. */
export function ProGate(props: {
  feature: 'altitude' | 'advisor';
  children: ReactNode;
}): ReactNode {
  const { feature, children } = props;
  return useIsPro() ? children : <UpgradeRedirect reason={feature} path={`/${feature}`} />;
}

function UpgradeRedirect({ reason, path }: { reason: UpgradeReason; path: string }): ReactNode {
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>()).toString();
  return <Redirect href={buildUpgradeHref(reason, query ? `${path}?${query}` : path)} />;
}

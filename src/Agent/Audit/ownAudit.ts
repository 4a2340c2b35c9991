import { readData } from "../../Api/client.ts";
import type { Page } from "../../Api/pagination.ts";
import type { AuditEntry } from "../../Api/types.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import { logFailure } from "../errors.ts";

type StoredPage = { deviceId: string; page: Page<AuditEntry>; fetchedAt: number };

export type OwnAudit = AgentFeature & {
  /** Returns a page of the actions taken on this device, newest first. The first page is also stored. */
  fetchPage(query?: { cursor?: string; limit?: number }): Promise<Page<AuditEntry>>;
  /** The first page as it was last fetched under the current enrollment, if it ever was. */
  getStoredPage(): StoredPage | null;
};

export function createOwnAudit({ agentStore, createStore, getApi, services }: FeatureContext): OwnAudit {
  const store = createStore<{ firstPage: StoredPage | null }>("audit", { firstPage: null });

  function getManagedDeviceId(): string | undefined {
    const { enrollment, isRetiring } = agentStore.getState();
    return isRetiring ? undefined : enrollment?.deviceId;
  }

  return {
    async fetchPage(query) {
      const deviceId = getManagedDeviceId();
      const page = await readData(getApi().GET("/agent/audit", { params: { query } }));
      // The response can arrive after a retirement has cleared the store.
      if (query?.cursor === undefined && deviceId !== undefined && deviceId === getManagedDeviceId()) {
        await store.save({ firstPage: { deviceId, page, fetchedAt: services.clock.now() } }).catch(logFailure);
      }
      return page;
    },
    getStoredPage() {
      const { firstPage } = store.getState();
      return firstPage?.deviceId === getManagedDeviceId() ? firstPage : null;
    },
  };
}

import { screen } from "@testing-library/react-native";
import type { PolicyDetail } from "../../src/Api/policies.ts";
import { createPolicy } from "../StandIn/fixtures.ts";
import { storePolicyVersion } from "../StandIn/Routes/policies.ts";
import { renderApp, type RenderedApp } from "./renderApp.tsx";
import { pressButton, pressControl } from "./userActions.ts";

/** Renders the console with version 1 of "Warehouse policy" and opens its editor. */
export async function openPolicy(fields: Partial<PolicyDetail> = {}): Promise<RenderedApp & { policy: PolicyDetail }> {
  const policy = createPolicy({ name: "Warehouse policy", version: 0, ...fields });
  const app = await renderApp({
    state: { policies: [policy] },
    prepare: ({ standIn }) => void storePolicyVersion(standIn, policy.id, {}),
  });
  await pressControl("tab", "Policies");
  await pressButton(/^Warehouse policy · /);
  await screen.findByRole("button", { name: "Version history" });
  return { ...app, policy };
}

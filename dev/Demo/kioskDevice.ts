import { readData } from "../../src/Api/client.ts";
import { NEW_POLICY_INPUT } from "../../src/Model/Policies/policyDraft.ts";
import { hashPin } from "../../src/Model/Policies/kioskPin.ts";
import { simulatedCryptography } from "../Simulator/simulatedCryptography.ts";
import type { DemoContent } from "./demoContent.ts";

const DEMO_EXIT_PIN = "4071";

/** The lobby's tablet shows only the browser. */
export const kioskDevice: DemoContent = {
  name: "kioskDevice",
  async add({ admin, devices }) {
    const body = {
      ...NEW_POLICY_INPUT,
      name: "Lobby kiosk",
      kioskMode: "single" as const,
      kioskPackages: ["com.android.chrome"],
      kioskExitPinHash: await hashPin(simulatedCryptography, DEMO_EXIT_PIN),
    };
    const policy = await readData(admin.api.POST("/policies", { body }));
    const params = { path: { id: devices["Lobby tablet"].id } };
    await admin.api.PATCH("/devices/{id}", { params, body: { policyId: policy.id } });
  },
};

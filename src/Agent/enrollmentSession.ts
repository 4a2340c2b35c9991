import { readData } from "../Api/client.ts";
import type { Schemas } from "../Api/types.ts";
import type { AgentFeature } from "./AgentFeature.ts";
import { selectEnforcedPolicy } from "./agentState.ts";
import type { CommandHandler } from "./Commands/CommandHandler.ts";
import { createCommandRunner } from "./Commands/commandRunner.ts";
import { createJournal } from "./Commands/journal.ts";
import { logFailure } from "./errors.ts";
import { determinePasscodeStatus } from "./Policies/passcodeStatus.ts";
import type { PolicyEnforcement } from "./Policies/policyEnforcement.ts";
import type { Runtime } from "./runtime.ts";

type CheckInRequest = Schemas["CheckInRequest"];

/** The work done under one credential. It ends on retirement, on a new enrollment and when the agent stops. */
export type EnrollmentSession = {
  checkIn(): Promise<void>;
  /** Requests a check-in if the device's state differs from the one that was last reported. */
  reportStateChange(): Promise<void>;
  close(): void;
};

/** The battery changes all the time, so it waits for the next check-in. */
function serializeSignificantFields(request: CheckInRequest): string {
  return JSON.stringify({ ...request, batteryPct: undefined, isCharging: undefined });
}

function collectHandlers(features: AgentFeature[]): Map<string, CommandHandler> {
  return new Map(features.flatMap(({ commandHandlers = {} }) => Object.entries<CommandHandler>(commandHandlers)));
}

export function openEnrollmentSession(
  runtime: Runtime,
  features: AgentFeature[],
  policies: PolicyEnforcement,
): EnrollmentSession {
  const { services, store, syncLoop } = runtime;
  const { clock, deviceControl, pushChannel } = services;
  const controller = new AbortController();
  const { signal } = controller;
  let pushToken: string | undefined;
  let reportedFields: string | null = null;

  const commands = createCommandRunner({
    clock,
    signal,
    journal: createJournal(runtime.journalStore),
    handlers: collectHandlers([policies, ...features]),
    runInBackground,
    async sendReport(id, body, timeoutMs) {
      return readData(runtime.getApi(timeoutMs).POST("/agent/commands/{id}/state", { params: { path: { id } }, body }));
    },
    onReportDelivered() {
      store.setState(({ reportedCommandCount }) => ({ reportedCommandCount: reportedCommandCount + 1 }));
      runInBackground(reportStateChange);
    },
  });

  /** A late failure says nothing about the credential of a later session. */
  function ignoreIfClosed(error: unknown): void {
    if (!signal.aborted) throw error;
  }

  function runInBackground(task: () => Promise<void>): void {
    if (!signal.aborted) runtime.runInBackground(() => task().catch(ignoreIfClosed));
  }

  async function createCheckInRequest(): Promise<CheckInRequest> {
    const deviceState = await deviceControl.readState();
    store.setState({ capabilities: deviceState.capabilities });
    // A capability must not be reported before the settings that need it are enforced.
    await policies.refreshPolicy(deviceState.capabilities);

    const state = store.getState();
    const appliedPolicy = policies.isPolicyInForce() ? state.appliedPolicy : null;
    const passcodeMinLength = selectEnforcedPolicy(state)?.passcodeMinLength ?? 0;
    const request: CheckInRequest = {
      ...deviceState,
      passcodeStatus: determinePasscodeStatus(await deviceControl.readPasscodeState(), passcodeMinLength),
      appliedPolicyId: appliedPolicy?.id ?? null,
      appliedPolicyVersion: appliedPolicy?.version ?? null,
      kioskActive: false,
    };
    for (const feature of features) Object.assign(request, feature.getCheckInFields?.());
    return request;
  }

  /** A failure only delays commands, so it does not prevent the check-in. The next one tries again. */
  async function registerPushChannel(): Promise<void> {
    try {
      pushToken ??= await pushChannel.register(runtime.getCredential());
    } catch (error) {
      logFailure(error);
      syncLoop.scheduleRetry();
    }
  }

  async function checkIn(): Promise<void> {
    await registerPushChannel();
    const request = await createCheckInRequest();
    if (signal.aborted) return;
    reportedFields = serializeSignificantFields(request);
    const response = await readData(runtime.getApi().POST("/agent/checkin", { body: { ...request, pushToken } }));
    const { enrollment } = store.getState();
    if (signal.aborted || !enrollment) return;

    commands.acceptCommands(response.commands);
    const { deviceName, organizationName, assignedPolicy, violations } = response;
    const saving = store.save({
      enrollment: { ...enrollment, deviceName, organizationName },
      assignedPolicy,
      violations,
      passcodeStatus: request.passcodeStatus,
      lastSyncAt: clock.now(),
      isCredentialRejected: false,
      syncError: null,
    });
    for (const feature of features) runInBackground(async () => feature.onSync?.(response));
    await saving;
  }

  async function reportStateChange(): Promise<void> {
    const fields = serializeSignificantFields(await createCheckInRequest());
    // Before the first check-in there is nothing to compare with, and that check-in is already requested.
    if (reportedFields !== null && fields !== reportedFields) void syncLoop.requestPass();
  }

  commands.recoverCommands();
  for (const feature of features) runInBackground(async () => feature.onStart?.());

  return {
    checkIn: () => checkIn().catch(ignoreIfClosed),
    reportStateChange,
    close() {
      controller.abort();
      for (const feature of features) feature.onStop?.();
    },
  };
}

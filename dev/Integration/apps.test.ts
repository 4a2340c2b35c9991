import assert from "node:assert/strict";
import { describe, mock, test } from "node:test";
import { INSTALLER_TIMEOUT_MS, USER_TIMEOUT_MS } from "../../src/Agent/Apps/packageOperation.ts";
import { readData } from "../../src/Api/client.ts";
import { createPackage } from "../Simulator/Apps/packageState.ts";
import { answerPackagePrompt, findPackage, putPackage, removePackage } from "../Simulator/Apps/simulatedPackages.ts";
import { GRANTABLE_CAPABILITIES } from "../Simulator/deviceState.ts";
import { addInstallerApp, addStoreApp, publishVersion, sendInstall, STOCK_COUNT } from "../Stack/catalog.ts";
import { dropRequests, startEnrolledPhone, waitForState } from "./fixtures.ts";

const { packageName } = STOCK_COUNT;
const DEFAULT_CONFIG = [{ key: "depot", value: "North" }];
const OWN_CONFIG = [{ key: "depot", value: "South" }];

const startPartiallyManagedPhone = () => startEnrolledPhone({ state: { capabilities: GRANTABLE_CAPABILITIES } });

async function findReportedApp({ admin, deviceId }, name = packageName) {
  const { apps } = await readData(admin.api.GET("/devices/{id}/apps", { params: { path: { id: deviceId } } }));
  return apps.find((app) => app.packageName === name);
}

const runInstall = (phone, app) => phone.runCommand("installApp", { catalogAppId: app.id });

async function installStockCount(phone) {
  const app = await addInstallerApp(phone.admin, STOCK_COUNT, DEFAULT_CONFIG);
  await runInstall(phone, app);
  return app;
}

/** Resolves once the device user is being asked, with a function that returns the command after it has ended. */
async function startPromptedInstall(phone, app) {
  const { id } = await sendInstall(phone.admin, phone.deviceId, app);
  const synchronization = phone.synchronize();
  await waitForState(phone.store, ({ packagePrompt }) => packagePrompt !== null);
  await new Promise(setImmediate);
  // Advancing the clock can end a wait for the agent early, so a second one follows.
  return { id, getOutcome: () => synchronization.then(phone.waitUntilIdle).then(() => phone.admin.getCommand(id)) };
}

describe("inventory", () => {
  test("reports a launchable system app as unmanaged", async () => {
    const phone = await startEnrolledPhone();

    assert.equal((await findReportedApp(phone, "com.android.chrome")).managed, false);
  });

  test("omits a system package that cannot be launched", async () => {
    const phone = await startEnrolledPhone();

    assert.equal(await findReportedApp(phone, "com.android.systemui"), undefined);
  });

  test("is not uploaded again after a restart while nothing has changed", async () => {
    const phone = await startEnrolledPhone();
    phone.requests.length = 0;

    phone.reboot();
    await phone.waitUntilIdle();
    await phone.synchronize();

    assert.ok(!phone.requests.includes("apps"));
  });

  test("is uploaded at the next check-in after a failure", async () => {
    const phone = await startEnrolledPhone();
    phone.intercept(dropRequests("apps"));
    putPackage(phone.store, createPackage(packageName, "Stock Count"));
    await phone.waitUntilIdle();

    phone.intercept(null);
    await phone.synchronize();

    assert.equal((await findReportedApp(phone)).label, "Stock Count");
  });

  test("reports an app that the user removed and installed again as unmanaged", async () => {
    const phone = await startEnrolledPhone();
    await installStockCount(phone);

    removePackage(phone.store, packageName);
    await phone.waitUntilIdle();
    putPackage(phone.store, createPackage(packageName, "Stock Count"));
    await phone.waitUntilIdle();

    assert.equal((await findReportedApp(phone)).managed, false);
  });
});

describe("on a fully managed device", () => {
  test("installs an app as managed, with its default config", async () => {
    const phone = await startEnrolledPhone();

    await installStockCount(phone);

    assert.partialDeepStrictEqual(await findReportedApp(phone), { managed: true, managedConfig: DEFAULT_CONFIG });
    assert.deepEqual(findPackage(phone.store, packageName).managedConfig, DEFAULT_CONFIG);
  });

  test("leaves no installer file behind", async () => {
    const phone = await startEnrolledPhone();

    await installStockCount(phone);

    assert.deepEqual(phone.localFiles.listUris(), []);
  });

  test("keeps the device's own config through an update", async () => {
    const phone = await startEnrolledPhone();
    const app = await installStockCount(phone);
    await phone.runCommand("setAppConfig", { packageName, managedConfig: OWN_CONFIG });

    await runInstall(phone, await publishVersion(phone.admin, app, { ...STOCK_COUNT, versionCode: 5 }));

    assert.partialDeepStrictEqual(findPackage(phone.store, packageName), { versionCode: 5, managedConfig: OWN_CONFIG });
  });

  test("uninstalls a managed app", async () => {
    const phone = await startEnrolledPhone();
    await installStockCount(phone);

    const command = await phone.runCommand("uninstallApp", { packageName });

    assert.deepEqual([command.state, await findReportedApp(phone)], ["succeeded", undefined]);
  });

  test("does not uninstall a copy that the user installed after the command was sent", async () => {
    const phone = await startEnrolledPhone();
    await installStockCount(phone);
    const { id } = await phone.admin.sendCommand(phone.deviceId, { type: "uninstallApp", payload: { packageName } });
    removePackage(phone.store, packageName);
    await phone.waitUntilIdle();
    putPackage(phone.store, createPackage(packageName, "Stock Count"));

    await phone.synchronize();

    assert.equal((await phone.admin.getCommand(id)).errorCode, "app_not_managed");
    assert.notEqual(findPackage(phone.store, packageName), undefined);
  });

  test("retirement clears the managed config and keeps the app", async () => {
    const phone = await startEnrolledPhone();
    await installStockCount(phone);

    await phone.retire();
    await phone.synchronize();

    assert.deepEqual(findPackage(phone.store, packageName).managedConfig, []);
  });
});

describe("an update during which the agent's process ends", () => {
  async function interruptUpdate(versionCodeAfterRestart) {
    const phone = await startEnrolledPhone();
    putPackage(phone.store, createPackage(packageName, "Stock Count", { versionCode: 1 }));
    const installerCall = Promise.withResolvers();
    mock.method(phone.services.packages, "install", () => new Promise(() => installerCall.resolve()));
    const app = await addInstallerApp(phone.admin, { ...STOCK_COUNT, versionCode: 2 });
    const { id } = await sendInstall(phone.admin, phone.deviceId, app);
    void phone.getAgent().synchronize();
    await installerCall.promise;

    putPackage(phone.store, createPackage(packageName, "Stock Count", { versionCode: versionCodeAfterRestart }));
    phone.reboot();
    await phone.waitUntilIdle();
    await phone.synchronize();
    return { command: await phone.admin.getCommand(id), app: await findReportedApp(phone) };
  }

  test("succeeds if the new version is present, as after an update of the agent itself", async () => {
    const { command, app } = await interruptUpdate(2);

    assert.deepEqual([command.state, app.managed], ["succeeded", true]);
  });

  test("fails as interrupted if the previous version is still present", async () => {
    const { command, app } = await interruptUpdate(1);

    assert.deepEqual([command.errorCode, app.managed], ["interrupted", false]);
  });
});

describe("a refused install", () => {
  for (const [cause, installedFields, errorCode] of [
    ["a different signing key", { signer: "other" }, "app_signature_mismatch"],
    ["a lower version code", { signer: "release", versionCode: 9 }, "app_downgrade"],
  ]) {
    test(`fails for ${cause}, and a later command still runs`, async () => {
      const phone = await startEnrolledPhone();
      putPackage(phone.store, createPackage(packageName, "Stock Count", installedFields));
      const { id } = await sendInstall(phone.admin, phone.deviceId, await addInstallerApp(phone.admin, STOCK_COUNT));

      const laterCommand = await phone.runCommand("setAppConfig", { packageName, managedConfig: OWN_CONFIG });

      assert.partialDeepStrictEqual(await phone.admin.getCommand(id), { state: "failed", errorCode });
      assert.equal(laterCommand.state, "succeeded");
    });
  }

  test("fails for an installer that never answers, and a later command still runs", async () => {
    const phone = await startEnrolledPhone();
    const installerCall = Promise.withResolvers();
    mock.method(phone.services.packages, "install", () => new Promise(() => installerCall.resolve()));
    const { id } = await sendInstall(phone.admin, phone.deviceId, await addInstallerApp(phone.admin, STOCK_COUNT));
    const payload = { packageName: "com.android.chrome", managedConfig: [] };
    const laterCommand = await phone.admin.sendCommand(phone.deviceId, { type: "setAppConfig", payload });
    void phone.synchronize();
    await installerCall.promise;

    phone.clock.advance(INSTALLER_TIMEOUT_MS);
    await phone.synchronize();

    assert.equal((await phone.admin.getCommand(laterCommand.id)).state, "succeeded");
    assert.partialDeepStrictEqual(await phone.admin.getCommand(id), {
      state: "failed",
      errorCode: "installer_timeout",
    });
  });

  test("fails if the installer reports success and the package is absent", async () => {
    const phone = await startEnrolledPhone();
    mock.method(phone.services.packages, "install", async () => undefined);

    const command = await runInstall(phone, await addInstallerApp(phone.admin, STOCK_COUNT));

    assert.equal(command.errorCode, "app_not_installed");
  });
});

describe("an install that waits for the device user", () => {
  test("succeeds when they confirm, and says that the default config needs a device owner", async () => {
    const phone = await startPartiallyManagedPhone();
    const install = await startPromptedInstall(phone, await addInstallerApp(phone.admin, STOCK_COUNT, DEFAULT_CONFIG));

    answerPackagePrompt(phone.store, true);

    assert.deepEqual((await install.getOutcome()).result, { configErrorCode: "needs_device_owner" });
  });

  test("fails when they decline", async () => {
    const phone = await startPartiallyManagedPhone();
    const install = await startPromptedInstall(phone, await addInstallerApp(phone.admin, STOCK_COUNT));

    answerPackagePrompt(phone.store, false);

    assert.equal((await install.getOutcome()).errorCode, "user_declined");
  });

  test("fails and withdraws the prompt when nobody answers", async () => {
    const phone = await startPartiallyManagedPhone();
    const install = await startPromptedInstall(phone, await addInstallerApp(phone.admin, STOCK_COUNT));

    phone.clock.advance(USER_TIMEOUT_MS);

    assert.equal((await install.getOutcome()).errorCode, "user_timeout");
    assert.equal(phone.store.getState().packagePrompt, null);
  });

  test("can be cancelled", async () => {
    const phone = await startPartiallyManagedPhone();
    const install = await startPromptedInstall(phone, await addStoreApp(phone.admin, packageName, "Stock Count"));

    await phone.cancelCommand(install.id);
    await phone.synchronize();

    assert.equal((await install.getOutcome()).state, "cancelled");
  });

  test("from the store succeeds only once the package is present", async () => {
    const phone = await startEnrolledPhone();
    const install = await startPromptedInstall(phone, await addStoreApp(phone.admin, packageName, "Stock Count"));
    const stateWhileAbsent = (await phone.admin.getCommand(install.id)).state;

    answerPackagePrompt(phone.store, true);

    assert.deepEqual([stateWhileAbsent, (await install.getOutcome()).state], ["running", "succeeded"]);
  });
});

test("a store app that is already present becomes managed without a prompt", async () => {
  const phone = await startEnrolledPhone();

  await runInstall(phone, await addStoreApp(phone.admin, "com.android.chrome", "Chrome"));

  assert.equal((await findReportedApp(phone, "com.android.chrome")).managed, true);
});

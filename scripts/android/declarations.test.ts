import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";
import {
  findCaptures,
  KOTLIN_PACKAGE,
  MODULE_DIRECTORY,
  readFiles,
  readKotlinFile,
  readKotlinModules,
  readKotlinSources,
  readTypeScriptModules,
} from "./moduleSources.ts";

const apiSchemas = JSON.parse(readFileSync("server/openapi.json", "utf8")).components.schemas;
const kotlinModules = readKotlinModules();
const typeScriptModules = readTypeScriptModules();
const kotlinSource = readKotlinSources().join("\n");
const kotlinClassNames = kotlinModules.map(({ className }) => className).sort();

describe("native module declarations", () => {
  test("expo-module.config.json lists every Kotlin module class", () => {
    const config = JSON.parse(readFileSync(`${MODULE_DIRECTORY}/expo-module.config.json`, "utf8"));

    assert.deepEqual(
      config.android.modules.sort(),
      kotlinClassNames.map((className) => `${KOTLIN_PACKAGE}.${className}`),
    );
  });

  test("TypeScript declares the same module classes as Kotlin", () => {
    assert.deepEqual(typeScriptModules.map(({ className }) => className).sort(), kotlinClassNames);
  });

  for (const kotlinModule of kotlinModules) {
    test(`${kotlinModule.className} has the same name, functions and events in TypeScript and Kotlin`, () => {
      const declaration = typeScriptModules.find(({ className }) => className === kotlinModule.className);

      assert.deepEqual(declaration, kotlinModule);
    });
  }

  test("Kotlin sends only declared events", () => {
    const declaredEvents = new Set(kotlinModules.flatMap(({ events }) => events));
    const sentEvents = new Set(findCaptures(kotlinSource, /\bsendEvent\(\s*"(\w+)"/g));

    assert.deepEqual(sentEvents, declaredEvents);
  });

  test("Kotlin throws only error codes of the API", () => {
    const thrownCodes = new Set(findCaptures(kotlinSource, /\bDeviceException\(\s*"(\w+)"/g));

    assert.deepEqual(thrownCodes.difference(new Set(apiSchemas.CommandErrorCode.enum)), new Set());
  });

  test("Kotlin detects every capability of the API", () => {
    const grants = findCaptures(kotlinSource, /val grants = mapOf\(([^]*?)\n {4}\)/g).join();

    assert.deepEqual(findCaptures(grants, /"(\w+)" to/g).sort(), apiSchemas.Capability.enum.sort());
  });

  // Without "->" the lambda also fits the overload with one parameter, which makes the call ambiguous.
  test("every coroutine function states its parameter list, even an empty one", () => {
    assert.deepEqual(findCaptures(kotlinSource, /"(\w+)"\) Coroutine \{(?![\w\s:<>,.?]*->)/g), []);
  });

  test("TypeScript and Kotlin declare the same system screens", () => {
    const [declaration] = readFiles(`${MODULE_DIRECTORY}/src/SystemScreensModule.ts`);
    const definition = readKotlinFile("SystemScreen");

    assert.deepEqual(findCaptures(declaration, /\| "(\w+)"/g), findCaptures(definition, /^ {2}\w+\("(\w+)"\),$/gm));
  });

  test("Kotlin starts the headless task that JavaScript registers", () => {
    const [declaration] = readFiles(`${MODULE_DIRECTORY}/src/PushChannelModule.ts`);
    const [taskName] = findCaptures(declaration, /SYNC_TASK_NAME = "(\w+)"/g);

    assert.ok(kotlinSource.includes(`const val TASK_NAME = "${taskName}"`));
  });
});

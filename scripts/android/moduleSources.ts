import { globSync, readFileSync } from "node:fs";
import ts from "typescript";

export const MODULE_DIRECTORY = "modules/device-agent";
export const KOTLIN_PACKAGE = "expo.modules.deviceagent";

/** What JavaScript can see of a module. A function reads `async name/parameterCount` or `sync name/parameterCount`. */
export type ModuleInterface = { className: string; moduleName: string; functions: string[]; events: string[] };

export function readFiles(pattern: string): string[] {
  return globSync(pattern).map((path) => readFileSync(path, "utf8"));
}

export function readKotlinSources(): string[] {
  return readFiles(`${MODULE_DIRECTORY}/android/src/main/**/*.kt`);
}

export function readKotlinFile(name: string): string {
  return readFileSync(
    `${MODULE_DIRECTORY}/android/src/main/java/${KOTLIN_PACKAGE.replaceAll(".", "/")}/${name}.kt`,
    "utf8",
  );
}

/** Returns the first capture group of every match of the global `pattern` in `text`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function readKotlinModules(): ModuleInterface[] {
  return readKotlinSources().flatMap((source) =>
    findCaptures(source, /^class (\w+) : Module\(\)/gm).map((className) => ({
      className,
      moduleName: findCaptures(source, /\bName\("(\w+)"\)/g).join(),
      functions: parseKotlinFunctions(source).sort(),
      events: findCaptures(findCaptures(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g).sort(),
    })),
  );
}

function parseKotlinFunctions(source: string): string[] {
  // For example: AsyncFunction<Unit>("name") Coroutine { path: String, promise: Promise ->
  const definitions = source.matchAll(
    /\b(Async)?Function(?:<[^(]*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{(?:([\w\s:<>,.?]*)->)?/g,
  );
  return [...definitions].map(([, asyncPrefix, name = "", parameters = ""]) => {
    // Expo supplies a trailing Promise itself.
    const parameterTypes = findCaptures(parameters, /:\s*(\w+)/g).filter((type) => type !== "Promise");
    return formatFunction(name, asyncPrefix !== undefined, parameterTypes.length);
  });
}

export function readTypeScriptModules(): ModuleInterface[] {
  const paths = globSync(`${MODULE_DIRECTORY}/src/*.ts`);
  const program = ts.createProgram(paths, { module: ts.ModuleKind.Preserve, types: [] });
  const checker = program.getTypeChecker();
  const sourceFiles = paths.flatMap((path) => program.getSourceFile(path) ?? []);

  return sourceFiles.flatMap(({ statements, text }) => {
    const eventMembers = statements
      .filter(ts.isTypeAliasDeclaration)
      .flatMap(({ name, type }) => (name.text.endsWith("Events") && ts.isTypeLiteralNode(type) ? type.members : []));

    return statements.filter(ts.isClassDeclaration).map(({ name, members }) => ({
      className: name?.text ?? "",
      moduleName: findCaptures(text, /requireNativeModule<\w+>\("(\w+)"\)/g).join(),
      functions: members
        .filter(ts.isMethodDeclaration)
        .map((method) => formatMethod(method, checker))
        .sort(),
      events: eventMembers.map((member) => member.name?.getText() ?? "").sort(),
    }));
  });
}

function formatMethod(method: ts.MethodDeclaration, checker: ts.TypeChecker): string {
  const returnType = checker.getSignatureFromDeclaration(method)?.getReturnType();
  return formatFunction(method.name.getText(), returnType?.getSymbol()?.name === "Promise", method.parameters.length);
}

function formatFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? "async" : "sync"} ${name}/${parameterCount}`;
}

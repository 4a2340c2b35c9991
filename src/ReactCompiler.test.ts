import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { transformSync } from "@babel/core";

// The compiler leaves a function that it cannot compile as it is, without a warning, and that function then renders
// without any memoization.
function listCompilerErrors(source, filename) {
  const errors = [];
  const logEvent = (_, { kind, fnLoc, detail, data }) => {
    if (kind === "CompileError" || kind === "PipelineError" || kind === "CompileSkip") {
      errors.push(`${filename}:${fnLoc?.start.line}: ${detail?.reason ?? data ?? kind}`);
    }
  };
  transformSync(source, {
    filename,
    configFile: false,
    code: false,
    parserOpts: { plugins: filename.endsWith(".tsx") ? ["typescript", "jsx"] : ["typescript"] },
    plugins: [["babel-plugin-react-compiler", { logger: { logEvent } }]],
  });
  return errors;
}

test("the React Compiler compiles every component and hook", () => {
  const filenames = globSync(`${import.meta.dirname}/**/*.{ts,tsx}`).filter((name) => !name.includes(".test."));

  const errors = filenames.flatMap((filename) => listCompilerErrors(readFileSync(filename, "utf8"), filename));

  assert.deepEqual(errors, []);
});

test("a component that reads a ref during render is reported", () => {
  const source = "function Counter() { const count = useRef(0); return <Text>{count.current}</Text>; }";

  assert.notDeepEqual(listCompilerErrors(source, "Counter.tsx"), []);
});

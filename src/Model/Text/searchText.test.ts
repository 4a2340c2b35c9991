import assert from "node:assert/strict";
import { test } from "node:test";
import { createSearchPredicate, filterByName } from "./searchText.ts";

test("matches without regard to case and accents", () => {
  assert.equal(createSearchPredicate(" CAFE")("Café 9"), true);
});

test("requires every word of the search", () => {
  assert.deepEqual(["Van 7", "Van 8"].filter(createSearchPredicate("7 van")), ["Van 7"]);
});

test("lists the matching names in numeric order", () => {
  const devices = ["Café 10", "Van 1", "Café 9"].map((name) => ({ name }));
  assert.deepEqual(filterByName(devices, "Café"), [{ name: "Café 9" }, { name: "Café 10" }]);
});

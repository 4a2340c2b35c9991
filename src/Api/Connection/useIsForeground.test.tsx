import { expect, test } from "@jest/globals";
import { renderHook } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { AppState } from "react-native";
import { useIsForeground } from "./useIsForeground.ts";

test("notices an activity that resumes between the first render and the subscription", async () => {
  Object.assign(AppState, { currentState: "background" });

  const { result } = await renderHook(() => {
    useLayoutEffect(() => void Object.assign(AppState, { currentState: "active" }), []);
    return useIsForeground();
  });

  expect(result.current).toBe(true);
});

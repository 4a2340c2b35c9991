import { describe, expect, jest, test } from "@jest/globals";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createTestPhone } from "../../dev/Testing/testPhone.ts";
import { pressAndroidBack, pressButton } from "../../dev/Testing/userActions.ts";
import { ServicesContext } from "../Services/ServicesContext.ts";
import { Button } from "./Button.tsx";
import { ThemeProvider } from "./ThemeProvider.tsx";
import { useBackHandler } from "./useBackHandler.ts";
import { useDiscardGuard } from "./useDiscardGuard.tsx";

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

function HandlerScreen({ isEnabled, onBack }) {
  useBackHandler(isEnabled, onBack);
  return null;
}

function GuardedScreen({ hasEdits, navigation }) {
  const { discardSheet, allowLeaving } = useDiscardGuard(hasEdits);
  const saveAndLeave = () => {
    allowLeaving();
    navigation.goBack();
  };
  return (
    <>
      <Button label="Save" onPress={saveAndLeave} />
      {discardSheet}
    </>
  );
}

/** Opens `Component` as the route "Subject", from "Home". */
async function renderStack(Component, props) {
  const navigation = createNavigationContainerRef();
  await render(
    <ServicesContext value={createTestPhone().services}>
      <SafeAreaProvider>
        <ThemeProvider>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={BlankScreen} />
              <Stack.Screen name="Subject">{(screenProps) => <Component {...screenProps} {...props} />}</Stack.Screen>
              <Stack.Screen name="Detail" component={BlankScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>,
  );
  await act(async () => navigation.navigate("Subject"));
  return navigation;
}

describe("useBackHandler", () => {
  test("calls onBack instead of leaving the screen", async () => {
    const onBack = jest.fn();
    const navigation = await renderStack(HandlerScreen, { isEnabled: true, onBack });

    await pressAndroidBack();

    expect(onBack).toHaveBeenCalledTimes(1);
    expect(navigation.getCurrentRoute().name).toBe("Subject");
  });

  test("lets Back leave the screen while disabled", async () => {
    const navigation = await renderStack(HandlerScreen, { isEnabled: false, onBack: jest.fn() });

    await pressAndroidBack();

    expect(navigation.getCurrentRoute().name).toBe("Home");
  });

  test("ignores Back while another screen is on top", async () => {
    const onBack = jest.fn();
    const navigation = await renderStack(HandlerScreen, { isEnabled: true, onBack });
    await act(async () => navigation.navigate("Detail"));

    await pressAndroidBack();

    expect(onBack).not.toHaveBeenCalled();
  });
});

describe("useDiscardGuard", () => {
  test("leaves at once without edits", async () => {
    const navigation = await renderStack(GuardedScreen, { hasEdits: false });

    await pressAndroidBack();

    expect(navigation.getCurrentRoute().name).toBe("Home");
  });

  test("stays on the screen after Keep editing", async () => {
    const navigation = await renderStack(GuardedScreen, { hasEdits: true });
    await pressAndroidBack();

    await pressButton("Keep editing");

    expect(screen.queryByText("Discard changes?")).toBeNull();
    expect(navigation.getCurrentRoute().name).toBe("Subject");
  });

  test("leaves after Discard", async () => {
    const navigation = await renderStack(GuardedScreen, { hasEdits: true });
    await pressAndroidBack();

    await pressButton("Discard");

    expect(navigation.getCurrentRoute().name).toBe("Home");
  });

  test("does not ask after allowLeaving", async () => {
    const navigation = await renderStack(GuardedScreen, { hasEdits: true });

    await pressButton("Save");

    expect(navigation.getCurrentRoute().name).toBe("Home");
  });
});

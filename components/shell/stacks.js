import { Stack } from "expo-router";
import { useSetting } from "../../context/journal";

const OWN_HEADERS = { headerShown: false };

/** Onboarding runs once. Until it has, no link leads into the journal. */
export function RootStack() {
  const onboarded = useSetting("onboarded");
  return (
    <Stack screenOptions={OWN_HEADERS}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(journal)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function JournalStack() {
  return <Stack screenOptions={OWN_HEADERS} />;
}

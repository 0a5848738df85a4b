import { Stack } from "expo-router";
import { useSetting } from "../../context/journal";

// From iOS 26 a swipe anywhere goes back, and would take the swipes of rows, charts and photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Onboarding runs once. Until it has, no link leads into the journal. */
export function RootStack() {
  const onboarded = useSetting("onboarded");
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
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
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}

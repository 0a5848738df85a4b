import { PortalProvider } from "@gorhom/portal";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAppearance } from "../../context/appearance";
import { JournalContext, useJournalStore, usePorts, useSetting } from "../../context/journal";
import { useHasOverlay } from "../../context/overlays";
import { LockGate } from "../lock";
import { outOfReach } from "../ui";
import { OpeningFailure } from "./FailurePage";
import { QuestionHost } from "./QuestionHost";
import { RootStack } from "./stacks";
import { Themed } from "./Themed";
import { ToastHost } from "./ToastHost";

/** The splash stays until the journal has opened, or has failed to. */
export function AppShell() {
  const { journal, error, reopen } = useJournalStore();

  useEffect(() => {
    if (journal || error) hideSplash();
  }, [journal, error]);

  if (journal) {
    return (
      <JournalContext value={journal}>
        <OpenJournal />
      </JournalContext>
    );
  }
  return (
    <Themed choice="system">{error && <OpeningFailure error={error} retry={reopen} />}</Themed>
  );
}

function OpenJournal() {
  return (
    <Themed choice={useSetting("theme")}>
      <SystemParts />
      <GestureHandlerRootView>
        <LockGate>
          <PortalProvider>
            <UnderOverlays>
              <RootStack />
            </UnderOverlays>
            <QuestionHost />
          </PortalProvider>
          <ToastHost />
        </LockGate>
      </GestureHandlerRootView>
    </Themed>
  );
}

function SystemParts() {
  const { SystemTheme } = usePorts();
  return <SystemTheme choice={useSetting("theme")} ground={useAppearance().colors.page} />;
}

function UnderOverlays({ children }) {
  const isCovered = useHasOverlay();
  return (
    <View {...outOfReach(isCovered)} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useState } from "react";
import { StyleSheet } from "react-native";
import { dismissWelcome } from "../../actions/memories";
import { useToday } from "../../context/journal";
import { space } from "../../design";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePerform } from "../../hooks/usePerform";
import { gapQuery } from "../../storage/memories";
import { Button, ButtonPair, Card, Heading, Text } from "../ui";
import { FillInSheet } from "./FillInSheet";

export function WelcomeBackCard() {
  const perform = usePerform();
  const gap = useLiveQuery(gapQuery(useToday()));
  // The first rating may close the gap, so the sheet keeps the days that it was opened with.
  const [filling, setFilling] = useState(null);

  return (
    <>
      {gap && (
        <Card>
          <Heading title="Welcome back" />
          <Text tone="second" style={styles.message}>
            It’s good to see you. Fill in the days you remember, or simply carry on from today.
          </Text>
          <ButtonPair>
            <Button kind="quiet" title="No thanks" onPress={() => perform(dismissWelcome)} />
            <Button kind="second" title="Fill them in" onPress={() => setFilling(gap)} />
          </ButtonPair>
        </Card>
      )}
      {filling && <FillInSheet range={filling} onClose={() => setFilling(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ message: { marginTop: -space.sm } });

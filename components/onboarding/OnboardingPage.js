import { router } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { usePorts } from "../../context/journal";
import { TARGET, radius, space } from "../../design";
import { useOnboarding } from "../../hooks/useOnboarding";
import { Button, Mark, Page, Text, TextButton } from "../ui";
import { CalendarStep, DailiesStep, RatingStep } from "./steps";

const STEPS = [RatingStep, DailiesStep, CalendarStep];

export function OnboardingPage() {
  const styles = useStyles();
  const { backButton } = usePorts();
  const onboarding = useOnboarding();
  const { step, setStep, leave } = onboarding;
  const Step = STEPS[step];
  const isLast = step === STEPS.length - 1;

  useEffect(() => {
    if (step > 0) return backButton.take(() => setStep(step - 1));
  }, [backButton, step, setStep]);

  const header = (
    <View style={styles.header}>
      <Mark />
      <Text variant="section" style={styles.wide}>
        Dayhue
      </Text>
      <TextButton title="Skip" onPress={leave} />
    </View>
  );
  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={`Page ${step + 1} of ${STEPS.length}`}
        style={styles.dots}
      >
        {STEPS.map((_, index) => (
          <View key={index} style={[styles.dot, index === step && styles.currentDot]} />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          kind="second"
          shape="tall"
          title={step === 0 ? "Import" : "Back"}
          onPress={() => (step === 0 ? router.navigate("/restore") : setStep(step - 1))}
          style={styles.aside}
        />
        <Button
          shape="tall"
          title={isLast ? "Get started" : "Next"}
          onPress={isLast ? leave : () => setStep(step + 1)}
          style={styles.wide}
        />
      </View>
    </>
  );

  return (
    <Page key={step} header={header} footer={footer}>
      <Step {...onboarding} />
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { alignItems: "center", flexDirection: "row", gap: space.md, minHeight: TARGET },
  wide: { flex: 1 },
  dots: { flexDirection: "row", gap: 6, justifyContent: "center", paddingBottom: space.sm },
  dot: { backgroundColor: colors.edge, borderRadius: radius.pill, height: 6, width: 6 },
  currentDot: { backgroundColor: colors.text, width: 20 },
  buttons: { flexDirection: "row", gap: space.sm },
  aside: { paddingHorizontal: space.xl },
}));

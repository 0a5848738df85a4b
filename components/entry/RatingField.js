import { StyleSheet, View } from "react-native";
import { moodOf } from "../../constants/moods";
import { TARGET, font, space } from "../../design";
import { RatingSteps } from "../mood";
import { Card, Field, Text, TextBox } from "../ui";

/** The ten steps, and a numeric field beside them. */
export function RatingField({ rating, text, error, type, rate, commit }) {
  return (
    <Card style={styles.card}>
      <Field error={error}>
        <View style={styles.line}>
          <Text variant="section" role="heading" aria-level={2} style={styles.word}>
            {rating ? moodOf(rating).word : "How was it?"}
          </Text>
          <View style={styles.outOfTen}>
            <TextBox
              label="Rating"
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              invalid={Boolean(error)}
              value={text}
              onChange={type}
              onBlur={commit}
              style={styles.figure}
            />
            <Text variant="label" tone="second">
              of 10
            </Text>
          </View>
        </View>
      </Field>
      <RatingSteps rating={rating} onRate={rate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  line: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  word: { flexGrow: 1 },
  outOfTen: { alignItems: "center", flexDirection: "row", gap: space.sm },
  figure: {
    fontFamily: font.semibold,
    minHeight: TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: "center",
    width: 52,
  },
});

import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { INSIGHT_DAYS_NEEDED } from "../../domain/stats/thresholds";
import { gapText } from "../../domain/stats/words";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useInsights } from "../../hooks/stats/useInsights";
import { Card, Heading, Icon, Text } from "../ui";
import { RatedProgress } from "./RatedProgress";
import { ShortList } from "./ShortList";

const STRENGTHS = { clear: "Clear pattern", hint: "Early hint" };

export const Insights = memo(function Insights({ ratedDays }) {
  if (ratedDays >= INSIGHT_DAYS_NEEDED) return <FoundInsights />;
  return (
    <>
      <Heading spaced title="Insights" />
      <Card>
        <Text tone="second" centered>
          Keep rating, and Dayhue will look for what goes with your better days.
        </Text>
        <RatedProgress rated={ratedDays} needed={INSIGHT_DAYS_NEEDED} />
      </Card>
    </>
  );
});

function FoundInsights() {
  const found = useInsights();
  return (
    <>
      <Heading
        spaced
        title="Insights"
        aside={found && `From all ${counted(found.ratedDays, "day")}`}
      />
      {found?.insights.length > 0 ? (
        <>
          <ShortList items={found.insights} first={8} style={styles.list}>
            {(insight) => <Finding key={insight.key} insight={insight} />}
          </ShortList>
          <Text variant="caption" tone="muted" style={styles.note}>
            A clear pattern is unlikely to be chance. An early hint could well be. Neither says that
            one thing brings about the other.
          </Text>
        </>
      ) : (
        <Card>
          <Text tone="second" centered>
            {found
              ? "Nothing stands out so far. Tags, places and Dailies give Dayhue more to compare."
              : "Looking through your days…"}
          </Text>
        </Card>
      )}
    </>
  );
}

function Finding({ insight: { strength, gap, claim, evidence, text, filters } }) {
  const tone = strength === "clear" ? "text" : "muted";
  return (
    <Card
      label={`${STRENGTHS[strength]}: ${text}`}
      onPress={() => openDays(filters)}
      style={styles.card}
    >
      <View style={styles.top}>
        <Text variant="eyebrow" tone={tone} style={styles.strength}>
          {STRENGTHS[strength]}
        </Text>
        <Text variant="label" tone={tone} tabular>
          {gapText(gap)}
        </Text>
        <Icon glyph={ChevronRight} size={16} tone="muted" />
      </View>
      <Text variant="card">{claim}</Text>
      <Text tone="second" style={styles.evidence}>
        {evidence}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  card: { gap: 2, paddingVertical: 14 },
  top: { alignItems: "center", flexDirection: "row", gap: space.xs },
  strength: { flex: 1 },
  evidence: { fontSize: 14, lineHeight: 20 },
  note: { marginHorizontal: space.xs },
});

import { percentText } from "../../domain/figures";
import { spokenTally } from "../../domain/stats/words";
import { withThousands } from "../../domain/text";
import { BarRow } from "../charts";

export function TallyRow({ title, tally, color, onPress }) {
  const { done, due, consistency } = tally;
  return (
    <BarRow
      label={spokenTally(title, tally)}
      title={title}
      detail={due > 0 ? `${withThousands(done)} of ${withThousands(due)}` : "Not due"}
      share={consistency / 100}
      color={color}
      figure={percentText(consistency)}
      onPress={onPress}
    />
  );
}

import Delete from "lucide-react-native/icons/delete";
import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";
import { View, useWindowDimensions } from "react-native";
import { themedStyles } from "../../context/appearance";
import { font, radius, space } from "../../design";
import { useBiometricsName } from "../../hooks/lock/useBiometricsName";
import { Icon, Text, Touchable } from "../ui";

const SHORT_SCREEN = 720;

export function Keypad({ digits, disabled, cornerKey, onChange }) {
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const size = isShort ? 64 : 76;

  const digitKey = (digit) => (
    <Touchable
      disabled={disabled}
      style={[styles.key, styles.disc]}
      onPress={() => onChange(digits + digit)}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  const backspaceKey = (
    <GlyphKey
      glyph={Delete}
      label="Remove last digit"
      disabled={disabled || !digits}
      onPress={() => onChange(digits.slice(0, -1))}
    />
  );
  const keys = [...[..."123456789"].map(digitKey), cornerKey, digitKey("0"), backspaceKey];

  return (
    <View
      style={[
        styles.keys,
        { rowGap: isShort ? space.md : space.base, width: 3 * (size + space.xl) },
      ]}
    >
      {keys.map((key, place) => (
        <View key={place} style={{ height: size, width: size }}>
          {key}
        </View>
      ))}
    </View>
  );
}

/** Draws nothing on a phone that knows no face or finger. */
export function BiometricsKey(props) {
  const name = useBiometricsName();
  const glyph = name === "Face ID" ? ScanFace : Fingerprint;
  return name && <GlyphKey glyph={glyph} label={`Use ${name}`} {...props} />;
}

function GlyphKey({ glyph, ...rest }) {
  return (
    <Touchable style={useStyles().key} {...rest}>
      <Icon glyph={glyph} size={28} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  keys: { columnGap: space.xl, flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  key: { alignItems: "center", borderRadius: radius.pill, flex: 1, justifyContent: "center" },
  disc: { backgroundColor: colors.card, borderColor: colors.cardEdge, borderWidth: 1 },
  digit: { fontFamily: font.medium },
}));

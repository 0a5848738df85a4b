import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { Platform } from "react-native";
import { themedStyles } from "../../context/appearance";
import { usePorts } from "../../context/journal";
import { space } from "../../design";
import { Dialog, Text } from "../ui";

export function RecoveryCodeDialog({ code, onClose }) {
  const styles = useStyles();
  const { clipboard } = usePorts();
  const [isCopied, setIsCopied] = useState(false);

  return (
    <Dialog
      title="This phone’s recovery code"
      message="It is the only way to get your photos back on a new phone. Keep it in a password manager or on paper, and show it to nobody."
      dismissal="Done"
      action={{
        title: isCopied ? "Copied" : "Copy",
        icon: isCopied ? Check : Copy,
        onPress: async () => setIsCopied(await clipboard.copy(code)),
      }}
      onClose={onClose}
    >
      <Text selectable centered style={styles.code}>
        {code}
      </Text>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  code: {
    borderBottomWidth: 1,
    borderColor: colors.well,
    borderTopWidth: 1,
    // In a fixed width the groups stand in columns, which is easier to copy by hand.
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 16,
    lineHeight: 28,
    paddingVertical: space.md,
  },
}));

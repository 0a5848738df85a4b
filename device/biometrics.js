import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

/** A prompt that cannot be shown has recognised nobody. */
const passes = (options) =>
  authenticateAsync(options).then(
    ({ success }) => success,
    () => false,
  );

export const biometrics = {
  /** What the phone calls the kind that is enrolled, or null when none is. */
  async enrolledName() {
    if (!(await isEnrolledAsync())) return null;
    // Android lists its sensors, but not which of them are set up.
    if (Platform.OS === "android") return "biometrics";
    const kinds = await supportedAuthenticationTypesAsync();
    return kinds.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
  },
  /** A face or a finger alone: the fallback is Dayhue's PIN, and never the phone's passcode. */
  recognise: (promptMessage) =>
    passes({ promptMessage, disableDeviceFallback: true, fallbackLabel: "" }),
  /** Whatever unlocks the phone itself. One with no passcode has nothing to ask for. */
  confirmOwner: async (promptMessage) =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE || passes({ promptMessage }),
};

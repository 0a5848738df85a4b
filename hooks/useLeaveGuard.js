import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { confirm } from "../context/overlays";
import { useClose } from "./useClose";

const DISCARD = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  action: "Discard",
  dismissal: "Keep editing",
  danger: true,
};

/** Asks before Back throws a form's changes away. Returns `leave`, which goes without asking. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const close = useClose();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeave.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  return function leave(navigate = close) {
    mayLeave.current = true;
    navigate();
  };
}

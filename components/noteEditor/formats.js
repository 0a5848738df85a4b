import Bold from "lucide-react-native/icons/bold";
import Heading from "lucide-react-native/icons/heading";
import Italic from "lucide-react-native/icons/italic";
import List from "lucide-react-native/icons/list";
import { actions } from "react-native-pell-rich-editor";
import { pageCall } from "./pageScript";

const HEADINGS = [actions.heading1, actions.heading2, actions.heading3];

const isHeading = (active) => HEADINGS.some((heading) => active.includes(heading));

/** `isOn` takes the actions that pell reports as active at the caret. */
export const FORMATS = [
  {
    label: "Bold",
    icon: Bold,
    isOn: (active) => active.includes(actions.setBold) && !isHeading(active),
    toggle: (editor) => editor.sendAction(actions.setBold, "result"),
  },
  {
    label: "Italic",
    icon: Italic,
    isOn: (active) => active.includes(actions.setItalic),
    toggle: (editor) => editor.sendAction(actions.setItalic, "result"),
  },
  {
    label: "Heading",
    icon: Heading,
    isOn: isHeading,
    // pell's own action makes a heading, but never takes one back.
    toggle: (editor) => editor.command(pageCall("toggleHeading")),
  },
  {
    label: "Bullets",
    icon: List,
    isOn: (active) => active.includes(actions.insertBulletsList),
    toggle: (editor) => editor.command(pageCall("toggleBullets")),
  },
];

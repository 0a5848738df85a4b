import { counted, withThousands } from "../text";

export const PROBLEM_WORDS = {
  unreachable: "The backup could not be reached.",
  busy: "The backup is busy just now.",
  full: "The backup has no more room.",
  denied: "The backup did not accept the recovery code.",
  refused: "The backup turned the upload away.",
  unreadable: "The picture could not be read on this phone.",
  unsaved: "Your phone may be out of space.",
};

export const OFFLINE = "Waiting for a connection.";

const partText = (part, whole) => `${withThousands(part)} of ${withThousands(whole)}`;

export const backedUpText = ({ uploaded, total }) =>
  total === 0 ? "No photos yet" : `${partText(uploaded, total)} backed up`;

export const failedText = ({ problem, count }) =>
  `${counted(count, "photo")} failed. ${PROBLEM_WORDS[problem]}`;

export const returnedText = ({ returned, total }) => `${partText(returned, total)} back`;

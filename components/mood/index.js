export { MoodBadge } from "./MoodBadge";
export { MoodBarRow } from "./MoodBarRow";
export { MoodLegend } from "./MoodLegend";
export { RatingSteps } from "./RatingSteps";

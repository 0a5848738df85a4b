export { OnThisDayCard } from "./OnThisDayCard";
export { WelcomeBackCard } from "./WelcomeBackCard";

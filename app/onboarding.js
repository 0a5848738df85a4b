export { OnboardingPage as default } from "../components/onboarding";

export { PromptButton } from "./PromptButton";
export { PromptCard } from "./PromptCard";

export { EraseConfirmation } from "./EraseConfirmation";

export { LockGate } from "./LockGate";
export { LockRows } from "./LockRows";
export { AppLockPage, ChangePinPage } from "./pages";

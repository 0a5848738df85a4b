import { AppShell, ScreenFailure } from "../components/shell";

export const unstable_settings = { screenErrorBoundary: ScreenFailure };

export default AppShell;

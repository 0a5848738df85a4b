// Rated days in the whole journal.
export const TREND_DAYS_NEEDED = 3;
export const INSIGHT_DAYS_NEEDED = 14;

/** Local noon on Tuesday 12 January 2027. */
export const NOW = new Date(2027, 0, 12, 12);

/** Returns a local time `dayOffset` days from NOW, as ISO 8601. */
export const getDayTime = (dayOffset: number, hour = 9, minute = 30) =>
  new Date(2027, 0, 12 + dayOffset, hour, minute).toISOString();

/** Local time; `hour` is 0 to 23. */
export type TimeOfDay = { hour: number; minute: number };

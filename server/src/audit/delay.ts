import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const STATED_DELAY_MIN = 2;

/** An audit entry has the time of the report, so a longer delay is stated in its text: "3 hours earlier", or "". */
export function describeDelay(occurredAt: Date, now: Date): string {
  const isDelayed = differenceInMinutes(now, occurredAt) >= STATED_DELAY_MIN;
  return isDelayed ? `${formatDistanceStrict(now, occurredAt)} earlier` : "";
}

import type { ReactNode } from "react";
import { CardSegment } from "./Card.tsx";
import { SectionTitle } from "./Section.tsx";

type Props = {
  /** The formatted day of every row of the list. */
  days: readonly string[];
  index: number;
  children: ReactNode;
};

/** Wraps one row of a virtualized list, so that the rows of each day form a titled card. */
export function DaySegment({ days, index, children }: Props): ReactNode {
  const day = days[index] ?? "";
  const isFirst = days[index - 1] !== day;
  return (
    <>
      {isFirst && <SectionTitle title={day} spaced={index > 0} />}
      <CardSegment isFirst={isFirst} isLast={days[index + 1] !== day}>
        {children}
      </CardSegment>
    </>
  );
}

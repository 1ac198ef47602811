import type { Arrow } from "@svr/domain/display/arrows";
import { ARROW_VIEW_BOX } from "@svr/domain/display/pen";
import type { ReactElement } from "react";

interface Props {
  arrow: Arrow;
  label: string;
  testId?: string;
}

export function Drawing({ arrow, label, testId }: Props): ReactElement {
  const exit = arrow.label;
  return (
    <svg
      className="drawing"
      viewBox={ARROW_VIEW_BOX}
      role="img"
      aria-label={label}
      data-testid={testId}
    >
      {arrow.shapes.map(({ d, strokeWidth, filled, muted }, index) => (
        <path
          key={index}
          d={d}
          className={muted ? "muted" : undefined}
          fill={filled ? "currentColor" : "none"}
          strokeWidth={strokeWidth}
        />
      ))}
      {exit && (
        <text x={exit.x} y={exit.y} fontSize={exit.fontSize}>
          {exit.text}
        </text>
      )}
    </svg>
  );
}

import CheckedIcon from "@material-symbols/svg-400/rounded/check_box-fill.svg";
import UncheckedIcon from "@material-symbols/svg-400/rounded/check_box_outline_blank.svg";
import type { ReactNode } from "react";
import { Busy } from "./Busy";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { SwitchMark } from "./SwitchMark";

interface Props extends Pick<
  RowProps,
  "title" | "detail" | "glyph" | "tone" | "disabled" | "testID"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// The whole row is the control, so that a gloved thumb cannot miss it.
export function SwitchRow({
  value,
  onChange,
  busy,
  ...row
}: Props & { busy?: boolean }): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      aria-busy={busy}
      onPress={() => !busy && onChange(!value)}
      trailing={busy ? <Busy /> : <SwitchMark value={value} />}
    />
  );
}

export function CheckboxRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          glyph={value ? CheckedIcon : UncheckedIcon}
          size={28}
          tone={value ? "accent" : "outline"}
        />
      }
    />
  );
}

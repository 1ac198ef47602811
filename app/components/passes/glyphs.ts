import LocationIcon from "@material-symbols/svg-400/rounded/location_on.svg";
import UnlockIcon from "@material-symbols/svg-400/rounded/lock_open.svg";
import IgnitionIcon from "@material-symbols/svg-400/rounded/power_settings_new.svg";
import RidesIcon from "@material-symbols/svg-400/rounded/route.svg";
import type { Permission } from "@svr/domain/access";
import type { Glyph } from "components/Icon";

export const PERMISSION_GLYPHS: Record<Permission, Glyph> = {
  unlock: UnlockIcon,
  ignition: IgnitionIcon,
  viewLocation: LocationIcon,
  viewRides: RidesIcon,
};

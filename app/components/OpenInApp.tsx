import OpenIcon from "@material-symbols/svg-400/rounded/open_in_new.svg";
import { APP_SCHEME } from "@svr/domain/links";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FIXED_ORIGIN } from "api/session";
import { PillButton } from "./PillButton";

/** In a browser, hands a link's `path` to the phone app. In the app it shows nothing. */
export function OpenInApp({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  if (!FIXED_ORIGIN) return null;
  const link = `${APP_SCHEME}://${path}?server=${encodeURIComponent(FIXED_ORIGIN)}`;
  return (
    <PillButton
      look="link"
      glyph={OpenIcon}
      label={t("common.openInApp")}
      onPress={() => window.location.assign(link)}
      testID="open-in-app"
    />
  );
}

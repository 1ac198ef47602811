import NoPositionIcon from "@material-symbols/svg-400/rounded/wrong_location.svg";
import { CommonActions } from "@react-navigation/native";
import type { Destination } from "@svr/domain/trips";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAlert } from "api/alerts";
import { useTrip } from "api/trips";
import { Arrival } from "components/navigation/Arrival";
import { Chooser } from "components/navigation/Chooser";
import { Preview } from "components/navigation/Preview";
import { Riding } from "components/navigation/Riding";
import { Notice } from "components/Notice";
import { QueryView } from "components/QueryView";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";
import { goalOf, pointOf, type Goal, type NavigationParams } from "utils/goal";

type Props = Pick<ScreenProps<"Navigation">, "navigation"> & {
  params: NavigationParams;
  routeKey: string;
};

function Planning({ navigation, params, routeKey, goal }: Props & { goal: Goal }): ReactNode {
  const { vehicleId, startNow = false } = params;
  // The screens that led here are dropped, so that going back leaves navigation.
  const showTrip = () =>
    navigation.dispatch((state) => {
      const routes = state.routes
        .filter(({ name, key }) => name !== "Navigation" || key === routeKey)
        .map((route) => (route.key === routeKey ? { ...route, params: { vehicleId } } : route));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  return (
    <Preview
      key={JSON.stringify(params)}
      goal={goal}
      startNow={startNow}
      onStarted={showTrip}
      onDivert={(charger) => navigation.push("Navigation", { vehicleId, ...charger })}
    />
  );
}

/** The alert tells whose vehicle is the target. If it cannot be read, its position will do. */
function PlanningForAlert({ alertId, ...props }: Props & { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAlert(alertId);
  const { data: alert } = query;
  const goal = goalOf({
    name: alert?.vehicleName,
    targetVehicleId: alert?.vehicleId,
    ...pointOf(alert),
    ...props.params,
  });
  if (goal && (alert || query.errorUpdateCount > 0)) return <Planning {...props} goal={goal} />;
  return (
    <Screen title={t("navigation.title")}>
      <QueryView query={query}>
        {() => <Notice glyph={NoPositionIcon} tone="muted" title={t("alerts.noPosition")} />}
      </QueryView>
    </Screen>
  );
}

/** No destination has been given: the running trip, or else the choice of one. */
function Underway({ navigation, params: { vehicleId } }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTrip();
  const { data: trip, error } = query;
  // Only the screen that saw the trip run shows its arrival, and so it shows once.
  const [watchedId, setWatchedId] = useState<string>();
  if (trip?.status === "running" && trip.id !== watchedId) setWatchedId(trip.id);

  const leave = () => navigation.goBack();
  const preview = ({ lat, lng, name }: Destination, targetVehicleId?: string) =>
    navigation.push("Navigation", { vehicleId, lat, lng, name, targetVehicleId });

  if (trip?.status === "running") {
    return <Riding trip={trip} isOutOfTouch={error !== null} onLeave={leave} />;
  }
  if (trip?.status === "arrived" && trip.id === watchedId) {
    return <Arrival to={trip.to} onDone={leave} />;
  }
  if (trip === undefined && query.errorUpdateCount === 0) {
    return (
      <Screen title={t("navigation.title")}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <Chooser vehicleId={vehicleId} error={error} onChoose={preview} />;
}

export function NavigationScreen({ navigation, route }: ScreenProps<"Navigation">): ReactNode {
  const params = route.params ?? {};
  const props = { navigation, params, routeKey: route.key };
  const goal = goalOf(params);
  return (
    <>
      {params.alertId ? (
        <PlanningForAlert {...props} alertId={params.alertId} />
      ) : goal ? (
        <Planning {...props} goal={goal} />
      ) : (
        <Underway {...props} />
      )}
    </>
  );
}

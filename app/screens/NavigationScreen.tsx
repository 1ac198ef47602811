import NoPositionIcon from "@material-symbols/svg-400/rounded/wrong_location.svg";
import { CommonActions, useIsFocused } from "@react-navigation/native";
import type { Alert } from "@svr/domain/alerts";
import type { Destination } from "@svr/domain/trips";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "api/client";
import { useTrip } from "api/trips";
import { Arrival } from "components/navigation/Arrival";
import { Chooser } from "components/navigation/Chooser";
import { Preview } from "components/navigation/Preview";
import { Riding } from "components/navigation/Riding";
import { Notice } from "components/Notice";
import { QueryView } from "components/QueryView";
import { Screen } from "components/Screen";
import { TripWatcher } from "components/TripWatcher";
import type { ScreenProps } from "types";
import { goalOf, pointOf, type NavigationParams } from "utils/goal";

type Props = Pick<ScreenProps<"Navigation">, "navigation"> & {
  params: NavigationParams;
  routeKey: string;
};

/** A destination has been given, by its position or by an alert. */
function Planning({ navigation, params, routeKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { alertId, vehicleId, startNow = false } = params;
  const alert = useQuery({
    queryKey: ["alert-to-reach", alertId],
    queryFn:
      alertId && !(params.targetVehicleId && pointOf(params))
        ? ({ signal }) => api.get<Alert>(`/alerts/${encodeURIComponent(alertId)}`, { signal })
        : skipToken,
  });
  const { data } = alert;
  const goal = goalOf({
    ...params,
    ...(!pointOf(params) && pointOf(data)),
    name: params.name ?? data?.vehicleName,
    targetVehicleId: params.targetVehicleId ?? data?.vehicleId,
  });

  // The screens that led here are dropped, so that going back leaves navigation.
  const showTrip = () =>
    navigation.dispatch((state) => {
      const routes = state.routes
        .filter(({ name, key }) => name !== "Navigation" || key === routeKey)
        .map((route) => (route.key === routeKey ? { ...route, params: { vehicleId } } : route));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  if (!goal || alert.isLoading) {
    return (
      <Screen title={t("navigation.title")}>
        <QueryView query={alert}>
          {() => <Notice glyph={NoPositionIcon} tone="muted" title={t("navigation.noPlace")} />}
        </QueryView>
      </Screen>
    );
  }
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
  const Phase = params.alertId || pointOf(params) ? Planning : Underway;
  return (
    <>
      {useIsFocused() && <TripWatcher />}
      <Phase navigation={navigation} params={params} routeKey={route.key} />
    </>
  );
}

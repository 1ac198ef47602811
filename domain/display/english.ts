import type { LengthUnit, Wording } from "./wording";

const onto = "onto";

const LENGTHS: Record<LengthUnit, [one: string, many: string]> = {
  m: ["metre", "metres"],
  km: ["kilometre", "kilometres"],
  ft: ["foot", "feet"],
  mi: ["mile", "miles"],
};

export const ENGLISH: Wording = {
  kinds: {
    depart: { short: "Set off", clause: "set off", onto: "along" },
    straight: { short: "Straight on", clause: "go straight on", onto: "along" },
    slight_left: { short: "Bear left", clause: "bear left", onto },
    slight_right: { short: "Bear right", clause: "bear right", onto },
    turn_left: { short: "Turn left", clause: "turn left", onto },
    turn_right: { short: "Turn right", clause: "turn right", onto },
    sharp_left: { short: "Sharp left", clause: "turn sharp left", onto },
    sharp_right: { short: "Sharp right", clause: "turn sharp right", onto },
    uturn: { short: "U-turn", clause: "make a U-turn", onto },
    keep_left: { short: "Keep left", clause: "keep left", onto },
    keep_right: { short: "Keep right", clause: "keep right", onto },
    keep_straight: { short: "Keep straight", clause: "keep straight", onto },
    merge: { short: "Merge", clause: "merge", onto },
    merge_left: { short: "Merge left", clause: "merge left", onto },
    merge_right: { short: "Merge right", clause: "merge right", onto },
    ramp_left: { short: "Ramp on the left", clause: "take the ramp on the left", onto },
    ramp_right: { short: "Ramp on the right", clause: "take the ramp on the right", onto },
    ramp_straight: { short: "Ramp ahead", clause: "take the ramp ahead", onto },
    exit_left: { short: "Exit left", clause: "take the exit on the left", onto },
    exit_right: { short: "Exit right", clause: "take the exit on the right", onto },
    roundabout: { short: "Roundabout", clause: "take the roundabout", onto: "to" },
    roundabout_exit: { short: "Leave the roundabout", clause: "leave the roundabout", onto },
    ferry: { short: "Ferry", clause: "take the ferry" },
    arrive: { short: "Destination", clause: "you reach your destination" },
    arrive_left: { short: "Destination on the left", clause: "your destination is on the left" },
    arrive_right: { short: "Destination on the right", clause: "your destination is on the right" },
  },
  states: {
    guiding: { short: "Follow the route", spoken: "Follow the route." },
    proceed_to_route: { short: "Proceed to route", spoken: "Proceed to the route." },
    rerouting: { short: "Rerouting", spoken: "Finding a new route." },
    weak_gps: { short: "Weak GPS", spoken: "The GPS signal is weak." },
    no_route: { short: "No route", spoken: "No route was found." },
    arrived: { short: "You have arrived", spoken: "You have arrived." },
    ended: { short: "Navigation ended", spoken: "Navigation has ended." },
    signal_lost: { short: "Signal lost", spoken: "The signal is lost. Guidance is paused." },
  },
  ordinals: "first second third fourth fifth sixth seventh eighth ninth tenth".split(" "),
  roundaboutExit: (exit, ordinal) => ({
    short: `Take exit ${exit}`,
    clause: `at the roundabout, take ${ordinal ? `the ${ordinal} exit` : `exit ${exit}`}`,
  }),
  compass: "north north-east east south-east south south-west west north-west".split(" "),
  then: "then",
  decimalMark: ".",
  ahead: (distance, clause) => `in ${distance}, ${clause}`,
  now: (clause) => clause,
  spokenLength: (amount, unit) => `${amount} ${LENGTHS[unit][amount === "1" ? 0 : 1]}`,
};

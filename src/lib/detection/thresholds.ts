import { HOUR, MINUTE, SECOND } from '../../constants/time';

// Durations are in milliseconds. docs/detection.md gives the reasoning behind each rule.

/** The detector reads one fix from each slot of this length. */
export const SLOT = 5 * SECOND;
/** A fix waits this long for earlier ones that are still on their way. */
export const LATE_ARRIVAL = MINUTE;
/** Fixes further apart than this say little about the time between them. */
export const GAP = 45 * SECOND;
/** How much of the recent track is remembered. */
export const TRAIL = 2 * MINUTE;

// Trusting a fix
export const ASSUMED_ACCURACY_M = 50;
export const WORST_ACCURACY_M = 500;
export const FASTEST_CAR_MPS = 70;
/** A step this much faster than the speed before it must be borne out by the next fix. */
export const SURPRISE_MPS = 5;
/** Fixes that stay this long in a place that could not be reached are right, and the old place was wrong. */
export const PROBATION = 20 * SECOND;
/** Speed is derived over enough time for position error to amount to no more than this. */
export const SPEED_ERROR_MPS = 5;

// Motion reports
export const CONFIDENT = 50;
export const REPORT_LIFE = 5 * MINUTE;

// Paces
export const STROLLING_MPS = 0.5;
export const MOVING_MPS = 2;
export const DRIVING_MPS = 5;
/** Progress across a town as the crow flies, stops included. */
export const TOWN_MPS = 8;
export const TUNNEL_MPS = 60 / 3.6;

// Moving and resting
export const ELSEWHERE_M = 200;
export const LONGEST_CRAWL = 20 * MINUTE;
export const UNSTEADY_WEIGHT = 4;
export const WINDING = 1.2;
export const DETOUR = 1.5;
export const WALKED_AWAY = 40 * SECOND;
/** A pause this short, on the way out of a driveway or car park, is part of moving off. */
export const MANOEUVRE_PAUSE = 45 * SECOND;
/** A sleeping phone wakes within this long of moving off. */
export const LATEST_WAKE = 8 * MINUTE;

// Phases
export const SUSTAINED = 2 * MINUTE;
export const SUSTAINED_M = 250;
export const CANDIDATE_PATIENCE = 2 * MINUTE;
export const STOPPING_AFTER = 3 * MINUTE;
export const PARKED_AFTER = STOPPING_AFTER + 5 * MINUTE;
export const LONGEST_GAP = 30 * MINUTE;
/** Leaves time for late fixes and for the notification, which is due when the longest gap is over. */
export const TUNNEL_PATIENCE = LONGEST_GAP - 2 * MINUTE;
export const SHORTEST_DRIVE = 5 * MINUTE;
export const SHORTEST_DRIVE_M = 1000;
export const SEAT_SWAP = 2 * MINUTE;

// Drives that the user started
export const REMIND_AT_REST = 20 * MINUTE;
export const LONGEST_REST = HOUR;
export const LONGEST_UNSEEN = 3 * HOUR;

// Bicycles
export const FAST_MPS = 45 / 3.6;
export const FAST_SHARE = 0.25;
export const BEYOND_PEDALLING_MPS = 80 / 3.6;
export const BEYOND_PEDALLING = 30 * SECOND;
export const ENGINE_WATTS_PER_KG = 5;
export const ENGINE_SHARE = 0.08;
export const HALTED_MPS = 3;
export const CRUISING_MPS = 6.5;
export const LAUNCH = 17 * SECOND;
export const LAUNCH_EVERY = 2 * MINUTE;
export const FEWEST_LAUNCHES = 3;
export const AUTOMOTIVE_SHARE = 0.25;
export const CREEPING_MPS = 2;
export const CREPT_M = 100;
export const BEYOND_WALKING_MPS = 5;
export const ENGINE_SCORE = 1;

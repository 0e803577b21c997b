import { HOUR, MINUTE, SECOND } from '../../constants/time';

// Names without a unit are durations. docs/detection.md gives the reason for each rule.

const KMH = 1 / 3.6;

// Reading fixes

/** One fix is read from each slot of this length. */
export const SLOT = 5 * SECOND;
/** A fix waits this long for earlier ones that are still on their way. */
export const LATE_ARRIVAL = MINUTE;
/** Fixes further apart than this say little about the time between them. */
export const GAP = 45 * SECOND;
/** How much of the recent track is remembered. */
export const TRAIL = 5 * MINUTE;
/** Past this many points, its older part is thinned to steps of this length. */
export const TRAIL_POINTS = 24;
export const TRAIL_STEP = 20 * SECOND;

// Trusting fixes and motion reports

export const ASSUMED_ACCURACY_M = 50;
/** Anything worse comes from a phone mast. */
export const WORST_ACCURACY_M = 500;
/** A step this much faster than the speed on either side of it may be a jump. */
export const SURPRISE_MPS = 5;
/** Further than drift reaches: a phone this far on is in another place. */
export const ELSEWHERE_M = 100;
/** Drift stays within this many times the accuracy that a fix states. */
export const DRIFT_RADII = 3;
/** How long the fixes after a possible jump have to refute it. */
export const PROBATION = 20 * SECOND;
/** A fix was a jump if going by way of it makes the path this much longer. */
export const DETOUR_RATIO = 1.5;
/** Speed is derived over enough time for position error to amount to no more than this. */
export const SPEED_ERROR_MPS = 3;
export const LONGEST_BASELINE = 2 * MINUTE;
export const CONFIDENT_PERCENT = 50;
export const REPORT_LIFE = 5 * MINUTE;

// Paces

export const STROLLING_MPS = 0.5;
export const WALKING_MPS = 1.2;
export const MOVING_MPS = 2;
export const BRISKEST_WALK_MPS = 2.5;
export const BEYOND_WALKING_MPS = 4;
export const DRIVING_MPS = 5;
export const SPRINT_MPS = 7;
/** Progress through a town, stops included. */
export const TOWN_MPS = 25 * KMH;
/** The most that a car averages from one halt to the next, within a step. */
export const FASTEST_DASH_MPS = 45 * KMH;
export const TUNNEL_MPS = 60 * KMH;

// Telling the car from the person

/** A walking pace held for this long without a halt is a walk. */
export const WALKED_AWAY = 45 * SECOND;
/** Any pace short of driving, held for this long, is taken to be on foot. */
export const LONGEST_CRAWL = 150 * SECOND;
/** Each second at another pace takes back this many seconds of it. */
export const UNSTEADY_WEIGHT = 4;

// Dating the ends

/** A pause this short, on the way out of a driveway or car park, is part of the drive. */
export const MANOEUVRE_PAUSE = 2 * MINUTE;
/** The first stretch, out of the parking place, is driven at half speed. */
export const PULLING_AWAY_M = 210;
/** How much longer a road is than the straight line. */
export const WINDING_RATIO = 1.1;
/** No start is put further than this before the first fix of the drive. */
export const LATEST_WAKE = 8 * MINUTE;

// Phases

export const SUSTAINED = 2 * MINUTE;
export const SUSTAINED_M = 250;
export const STOPPING_AFTER = 3 * MINUTE;
export const PARKED_AFTER = STOPPING_AFTER + 5 * MINUTE;
export const LONGEST_GAP = 30 * MINUTE;
/** Leaves time for late fixes and for the notification, which is due when the longest gap is over. */
export const TUNNEL_TIMEOUT = LONGEST_GAP - 2 * MINUTE;
export const SHORTEST_DRIVE = 5 * MINUTE;
export const SHORTEST_DRIVE_M = 1000;
/** Long enough to change drivers, and longer than most red lights. */
export const SEAT_SWAP = 90 * SECOND;

// Drives that the user started

export const REMIND_AT_REST = 20 * MINUTE;
export const LONGEST_REST = HOUR;
export const LONGEST_UNSEEN = 3 * HOUR;

// Telling a car from a bicycle

/** Signs are read over steps at least this long, so that they come out alike at any sampling rate. */
export const SIGN_STEP = 8 * SECOND;
/** In a longer step, changes of speed go unseen. */
export const LONGEST_SIGN_STEP = 2 * SIGN_STEP;
/** Motion reports of one kind must cover more than this share of the moving time. */
export const MOST_SHARE = 0.5;
export const BEYOND_PEDALLING_MPS = 80 * KMH;
export const BEYOND_PEDALLING = 30 * SECOND;
export const FAST_MPS = 36 * KMH;
export const FAST_SHARE = 0.6;
/** A change of speed this large within one step is brisk. */
export const BRISK_MPS = 3;
export const BRISK_MPS_PER_MINUTE = 7;
/** Part of a trip was ridden if it moved for this long with no more than this share of an engine's signs. */
export const SHORTEST_RIDE = 8 * MINUTE;
export const RIDE_SHARE = 0.6;

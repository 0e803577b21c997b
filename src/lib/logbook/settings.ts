import { shallow } from 'zustand/vanilla/shallow';
import { dayFromIso, dayOf } from '../../utils/localTime';
import { Refusal, type Command } from '../app/command';
import { SUNSET_TO_SUNRISE } from '../conditions/night';
import { recountNight } from './measure';
import { COUNTRIES, isCountry, presetById } from './presets';
import { nightWindowIn, nightWindowOf, setupOf } from './requirement';
import { allSessions } from './session';
import type { BroughtForward, RequirementSet, Settings, Setup } from './types';

export type NightDefinition = Pick<Settings, 'nightMode'> &
  Partial<Pick<Settings, 'nightStart' | 'nightEnd' | 'nightWindow'>>;

/** The settings that no drive depends on. */
type Preferences = Pick<Settings, 'learnerName' | 'units' | 'autoDetect' | 'rulesOff' | 'backupOfferedAtMin'>;

function patchSettings(patch: Partial<Settings>): Command {
  return async ({ draft }) => draft.write('settings', { ...draft.read('settings'), ...patch });
}

export const setPreferences: (preferences: Partial<Preferences>) => Command = patchSettings;

export function bringForward(broughtForward: BroughtForward | null): Command {
  return async (context) => {
    const today = dayOf(context.now, context.device.clock.utcOffsetMin(context.now));
    if (broughtForward && dayFromIso(broughtForward.asOf) > today) {
      throw new Refusal('The date of the hours brought forward is still in the future.');
    }
    await patchSettings({ broughtForward })(context);
  };
}

function getEffectiveNight(settings: Settings): object {
  const { nightMode, nightStart, nightEnd } = settings;
  return nightMode === 'fixed' ? { nightStart, nightEnd } : nightWindowIn(settings);
}

/** Compares only the fields that each `nightMode` uses. */
export function isSameNight(first: Settings, second: Settings): boolean {
  return shallow(getEffectiveNight(first), getEffectiveNight(second));
}

/**
 * Recomputes the night minutes of every session that is not overridden. If any changes, it commits the draft,
 * and throws a StorageError if that does not fit on disk.
 */
export function defineNight(definition: NightDefinition): Command {
  return async (context) => {
    const { draft, now } = context;
    const before = draft.read('settings');
    await patchSettings(definition)(context);
    const after = draft.read('settings');
    if (isSameNight(before, after)) return;
    if (after.nightStart === after.nightEnd)
      throw new Refusal('Night must start and end at different times.', 'nightEnd');

    const sessions = await allSessions(draft);
    const saved = sessions.filter(({ status }) => status === 'saved');
    const recounted = recountNight(sessions, { ...setupOf(draft), saved });
    const changed = recounted.filter((session, index) => session !== sessions[index]);
    for (const session of changed) draft.putSession({ ...session, updatedAt: now });
    if (changed.length > 0) await draft.commitOrFail();
  };
}

/** The night that the chosen region goes by, if the settings say otherwise. Fixed hours are left alone. */
export function suggestedNight({ settings, requirementSet }: Setup): NightDefinition | null {
  if (settings.nightMode === 'fixed') return null;
  const own = nightWindowOf(presetById(requirementSet.id));
  const wanted = own ?? SUNSET_TO_SUNRISE;
  if (shallow(wanted, nightWindowIn(settings))) return null;
  return { nightMode: own ? 'region' : 'solar', nightWindow: wanted };
}

/** A new region's rules all start switched on. No drive changes, unless a new night comes with it. */
export function chooseRequirementSet(
  requirementSet: RequirementSet,
  night: NightDefinition | null = null,
): Command {
  return async (context) => {
    const moved = context.draft.read('requirementSet').region !== requirementSet.region;
    if (moved) await patchSettings({ rulesOff: [] })(context);
    context.draft.write('requirementSet', requirementSet);
    if (night) await defineNight(night)(context);
  };
}

export interface Onboarding {
  requirementSet: RequirementSet;
  learnerName: string;
  broughtForward: BroughtForward | null;
}

export function finishOnboarding({ requirementSet, learnerName, broughtForward }: Onboarding): Command {
  return async (context) => {
    const night = suggestedNight({ ...setupOf(context.draft), requirementSet });
    await chooseRequirementSet(requirementSet, night)(context);
    await bringForward(broughtForward)(context);
    const country = presetById(requirementSet.id)?.country ?? context.device.locale().country;
    const units = isCountry(country) ? COUNTRIES[country].units : 'km';
    await patchSettings({ learnerName, units, onboarded: true })(context);
  };
}

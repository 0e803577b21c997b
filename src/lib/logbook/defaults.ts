import { SUNSET_TO_SUNRISE } from '../conditions/night';
import type { RequirementSet, Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  learnerName: '',
  units: 'km',
  autoDetect: true,
  nightMode: 'solar',
  nightStart: '20:00',
  nightEnd: '06:00',
  nightWindow: SUNSET_TO_SUNRISE,
  onboarded: false,
  rulesOff: [],
  broughtForward: null,
  backupOfferedAtMin: 0,
};

export const CUSTOM_SET: RequirementSet = {
  id: 'custom',
  label: 'Custom target',
  region: '',
  totalHours: 0,
  nightHours: 0,
  highwayHours: 0,
  custom: true,
};

import type { Units } from '../lib/logbook/types';
import { METRES_PER_UNIT } from './format';

const SMALL_UNIT: Record<Units, { name: string; metres: number }> = {
  km: { name: 'm', metres: 1 },
  mi: { name: 'ft', metres: 0.3048 },
};

/** The longest round distance that fits in the room given. */
export function scaleBar(roomM: number, units: Units): { metres: number; label: string } {
  const unit =
    roomM >= METRES_PER_UNIT[units] ? { name: units, metres: METRES_PER_UNIT[units] } : SMALL_UNIT[units];
  const room = roomM / unit.metres;
  const magnitude = 10 ** Math.floor(Math.log10(room));
  const count = magnitude * ([5, 2].find((step) => step * magnitude <= room) ?? 1);
  return { metres: count * unit.metres, label: `${count} ${unit.name}` };
}

import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '../../src/constants/time';
import { createAssistant } from './assistant';
import { createDisk } from './disk';
import { createFileStore } from './files';
import { createLauncher } from './launcher';
import { createLocationTasks, isDense } from './locationTasks';
import { createNotificationCentre } from './notifications';
import { createSundries } from './sundries';
import { FULL_ACCESS, type System } from './system';
import type { Phone, PhoneOptions } from './types';

/** Ten in the morning in Sydney. */
const A_TUESDAY = Date.UTC(2027, 2, 1, 23);

/** A phone with the app newly installed. The app's real adapters and background task run on it. */
export function createPhone({
  database,
  manner = 'plain',
  timeZone = 'Australia/Sydney',
  locale = { languageTag: 'en-AU', country: 'AU', uses24HourClock: false },
  startAt = A_TUESDAY,
  access,
  overrides = {},
  beforeCall = () => {},
}: PhoneOptions): Phone {
  const listeners = new Set<() => void>();
  const system: System = {
    manner,
    now: startAt,
    access: { ...FULL_ACCESS, ...access },
    promptAnswer: 'granted',
    onScreen: false,
    changed: () => listeners.forEach((listener) => listener()),
  };
  // On for years, so that doubles which share a database agree on it.
  let uptime = startAt;
  let bootCount = 1;
  let denseFor = 0;

  const clock = {
    now: () => system.now,
    utcOffsetMin: (at: number) => tzOffset(timeZone, new Date(at)),
    uptime: () => uptime,
    getBootId: () => String(bootCount),
  };
  const tasks = createLocationTasks(system);
  const centre = createNotificationCentre(system, tasks);
  const disk = createDisk(database);
  const sundries = createSundries(system, locale);
  const assistant = createAssistant(system, () => phone.open());
  const files = createFileStore(system, disk);
  const launcher = createLauncher({
    system,
    clock,
    tasks,
    centre,
    disk,
    sundries,
    assistant,
    files,
    overrides,
    beforeCall,
  });

  function runningApp() {
    const running = launcher.running();
    if (!running) throw new Error('The app is not running: open it first');
    return running.app;
  }

  async function setClock(at: number): Promise<void> {
    system.now = at;
    launcher.endIdleProcess();
    await centre.fireDue();
    system.changed();
  }

  function wait(duration: number): Promise<void> {
    uptime += duration;
    if (tasks.all().some(isDense)) denseFor += duration;
    return setClock(system.now + duration);
  }

  async function waitUntil(at: number): Promise<void> {
    if (at > system.now) await wait(at - system.now);
  }

  const phone: Phone = {
    get app() {
      return launcher.running()?.app ?? null;
    },
    get onScreen() {
      return system.onScreen;
    },
    open: launcher.open,
    background: launcher.background,
    kill: launcher.kill,
    forceQuit: launcher.forceQuit,
    update() {
      launcher.kill();
      tasks.restore();
    },
    reboot(offFor = MINUTE) {
      phone.update();
      uptime = 0;
      bootCount += 1;
      system.now += offFor;
      centre.boot();
      return wait(0);
    },
    send: (command) => runningApp().send(command),
    snapshot() {
      const { snapshot } = runningApp().published.getState();
      if (!snapshot) throw new Error('Nothing is published: open the app first');
      return snapshot;
    },

    get now() {
      return system.now;
    },
    wait,
    setClock,

    async feed(fixes, activities = []) {
      const waiting = [...activities].sort((a, b) => b.t - a.t);
      async function reportUntil(at: number): Promise<void> {
        for (let next = waiting.at(-1); next && next.t <= at; next = waiting.at(-1)) {
          waiting.pop();
          await waitUntil(next.t);
          await launcher.running()?.reportMotion(next);
        }
      }
      for (const fix of fixes) {
        await reportUntil(fix.t);
        await phone.deliver([fix]);
      }
      await reportUntil(Infinity);
    },
    async deliver(fixes) {
      await waitUntil(Math.max(...fixes.map(({ t }) => t)));
      await launcher.deliver(fixes);
    },
    get sampling() {
      if (tasks.all().length === 0) return 'off';
      return tasks.all().some(isDense) ? 'dense' : 'resting';
    },
    get denseGpsMin() {
      return denseFor / MINUTE;
    },

    get tray() {
      return centre.tray();
    },
    shown: centre.history,
    get scheduledIds() {
      return centre.scheduledIds();
    },
    tap(id) {
      centre.tap(id);
      return launcher.open();
    },
    dismiss: centre.dismiss,

    get access() {
      return system.access;
    },
    setAccess(change) {
      system.access = { ...system.access, ...change };
      system.changed();
    },
    answerPrompts(answer) {
      system.promptAnswer = answer;
    },

    get disk() {
      return disk.state();
    },
    setDisk: (state) => disk.set(state).then(system.changed),

    assistant,
    files,
    vibrations: sundries.vibrations,
    openedLinks: sundries.openedLinks,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return phone;
}

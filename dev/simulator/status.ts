import { createStore, type StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/lib/app/createApp';
import type { Phone } from '../../test/phone/types';
import type { Journey } from '../drives/journey';

export type FoldTitle =
  'Sample logbook' | 'Clock' | 'Playback' | 'Voice' | 'Permissions' | 'Storage' | 'Screen' | 'Start over';

/** Long work, of which there is one at a time. */
export interface Job {
  /** The part of the panel that shows it. */
  kind: 'drive' | 'sample' | 'start-over';
  title: string;
  journey?: Journey;
}

interface PhoneStatus extends Pick<Phone, 'now' | 'tray' | 'disk' | 'sampling'> {
  /** Null unless it is on screen. */
  app: App | null;
}

/** What the page shows. */
export interface Status extends PhoneStatus {
  onboarded: boolean;
  job: (Job & { cancel(): void }) | null;
  /** The job's, from 0 to 1. */
  progress: number;
  /** How the last job ended, where that needs saying. */
  outcome: { kind: Job['kind']; text: string; failed: boolean } | null;
  /** Something that a real phone would say aloud or do outside the app. */
  caption: { kind: 'speech' | 'link'; text: string } | null;
  /** The group of controls that is open in the panel. */
  unfolded: FoldTitle | null;
  /** A narrow window has room for only one of the two. */
  inFront: 'phone' | 'panel';
}

const SETTINGS_LINK = 'app-settings:';

function statusOf({ now, tray, disk, sampling, app, onScreen }: Phone): PhoneStatus {
  return { now, tray, disk, sampling, app: onScreen ? app : null };
}

export function watchPhone(phone: Phone): StoreApi<Status> {
  const status = createStore<Status>(() => ({
    ...statusOf(phone),
    onboarded: false,
    job: null,
    progress: 0,
    outcome: null,
    caption: null,
    unfolded: null,
    inFront: 'phone',
  }));

  function followLink(link: string): void {
    if (link === SETTINGS_LINK) status.setState({ unfolded: 'Permissions', inFront: 'panel' });
    else status.setState({ caption: { kind: 'link', text: `A phone would open ${link}` } });
  }

  let linksFollowed = 0;
  phone.subscribe(() => {
    status.setState(statusOf(phone));
    phone.openedLinks.slice(linksFollowed).forEach(followLink);
    linksFollowed = phone.openedLinks.length;
  });
  phone.assistant.onReply((text) => status.setState({ caption: { kind: 'speech', text }, inFront: 'phone' }));
  status.subscribe(({ app }, before) => {
    if (app === before.app) return;
    app?.published.subscribe(({ snapshot }) =>
      status.setState({ onboarded: snapshot?.settings.onboarded ?? false }),
    );
  });
  return status;
}

const LINK_TO_TAB = /^(?:roadtally:)?\/*(sessions|progress|export|settings)\/?(?:[?#]|$)/;

/**
 * Any web page can fire a link, so one may only name a tab, and its parameters are dropped. Any other
 * link opens the app where it was.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const tab = LINK_TO_TAB.exec(path.toLowerCase())?.[1];
  if (tab) return `/${tab}`;
  return initial ? '/' : null;
}

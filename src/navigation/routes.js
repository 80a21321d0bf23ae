import { router } from 'expo-router';

/** Opens the Live tab from any screen. `params` may hold `eventId`, `classId` and `view`. */
export function openLive(params) {
  openTab({ pathname: '/', params });
}

/** Closes the screens above the tabs, so that Back never returns to a second copy of the tab bar. */
export function openTab(href) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

export function openEvent(eventId) {
  router.push({ pathname: '/events/[eventId]', params: { eventId } });
}

export function openEventResults(eventId, classId) {
  router.push({ pathname: '/events/[eventId]/results', params: { eventId, classId } });
}

export function openCompetitor(competitorId, seasonId) {
  router.push({ pathname: '/competitors/[competitorId]', params: { competitorId, seasonId } });
}

export function openPointsRules(seasonId) {
  router.push({ pathname: '/points/[seasonId]', params: { seasonId } });
}

import type { AlertFacts, PatientAlert } from './alert';
import { deferredAlert, doseAlerts, holdLiftedAlert, missedAlert } from './dose-alerts';
import {
  frequentSymptomsAlert,
  holdAlert,
  lateVomitingAlert,
  reactionAlert,
} from './reaction-alerts';
import {
  followUpAlert,
  lockedAlert,
  noSyncAlert,
  passedVisitAlert,
  planAlert,
} from './status-alerts';

/** Most urgent first. */
export function patientAlerts(facts: AlertFacts, now: Date): PatientAlert[] {
  return [
    holdAlert(facts),
    reactionAlert(facts, now),
    ...doseAlerts(facts, now),
    lateVomitingAlert(facts, now),
    frequentSymptomsAlert(facts),
    missedAlert(facts, now),
    deferredAlert(facts, now),
    holdLiftedAlert(facts, now),
    followUpAlert(facts, now),
    passedVisitAlert(facts, now),
    lockedAlert(facts),
    noSyncAlert(facts),
    planAlert(facts),
  ].filter((alert) => alert !== null);
}

import type { ActionPlan, MedicationKind, PlanAction } from '../model';
import { SECOND_DOSE_MINUTES } from './epinephrine';

function instruction(id: string, text: string, detail = ''): PlanAction {
  return { id, text, detail, role: 'instruction', medicationKind: null, medicationId: null };
}

function give(id: string, text: string, medicationKind: MedicationKind): PlanAction {
  return { id, text, detail: '', role: 'medication', medicationKind, medicationId: null };
}

export const STANDARD_EPINEPHRINE = give('use-epinephrine', 'Use epinephrine now', 'epinephrine');

export const STANDARD_CALL: PlanAction = {
  id: 'call-emergency',
  text: 'Call emergency services',
  detail: 'Say that it is a severe allergic reaction.',
  role: 'emergency_call',
  medicationKind: null,
  medicationId: null,
};

export const STANDARD_SECOND_DOSE: PlanAction = {
  id: 'second-dose',
  text: `No better in ${SECOND_DOSE_MINUTES} minutes? Use a second dose`,
  detail: 'Also if symptoms return. Use a new device.',
  role: 'second_epinephrine',
  medicationKind: 'epinephrine',
  medicationId: null,
};

export const STANDARD_ACTION_PLAN: ActionPlan = {
  name: 'Standard action plan',
  twoSystemsAreSevere: true,
  tiers: {
    mild: {
      symptoms: ['itchy_mouth', 'itchy_skin', 'mild_nausea', 'runny_nose'],
      actions: [
        instruction('mild-stop', 'Stop the dose and stay with them'),
        give('mild-antihistamine', 'Give the antihistamine', 'antihistamine'),
        instruction('mild-watch', 'Keep epinephrine at hand', 'Watch for new symptoms.'),
        instruction('mild-tell', 'Tell the allergist if it keeps happening'),
      ],
    },
    moderate: {
      symptoms: ['few_hives', 'swollen_face', 'vomited_once'],
      actions: [
        instruction('moderate-stop', 'Stop the dose and have epinephrine in hand'),
        give('moderate-antihistamine', 'Give the antihistamine', 'antihistamine'),
        instruction('moderate-care', 'Get medical care now'),
        instruction('moderate-hold', 'No more doses until the allergist says so'),
      ],
    },
    severe: {
      symptoms: [
        'throat_tightness',
        'hoarse_voice',
        'trouble_swallowing',
        'trouble_breathing',
        'wheeze',
        'repeated_cough',
        'chest_tightness',
        'faint',
        'pale_or_blue',
        'swollen_tongue',
        'hives_all_over',
        'repeated_vomiting',
        'severe_stomach_pain',
        'confused',
      ],
      actions: [
        STANDARD_EPINEPHRINE,
        STANDARD_CALL,
        instruction(
          'lay-flat',
          'Lay them flat, legs raised',
          'Sit up if breathing is hard. On the side if vomiting.',
        ),
        STANDARD_SECOND_DOSE,
        instruction('hospital', 'Go to hospital', 'Even if they recover.'),
      ],
    },
  },
};

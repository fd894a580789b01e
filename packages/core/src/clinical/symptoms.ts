export const BODY_SYSTEM_LABELS = {
  throat: 'Throat',
  lungs: 'Lungs',
  heart: 'Heart',
  mouth: 'Mouth',
  skin: 'Skin',
  gut: 'Gut',
  nose: 'Nose',
  other: 'Other',
} as const;
export type BodySystem = keyof typeof BODY_SYSTEM_LABELS;

/** No action plan can place a symptom of these systems below severe. */
export const ALWAYS_SEVERE_SYSTEMS: readonly BodySystem[] = ['throat', 'lungs', 'heart'];

export interface Symptom {
  /** Stored in plans and reactions, so it must never change. */
  id: string;
  label: string;
  system: BodySystem;
}

export const SYMPTOMS: readonly Symptom[] = [
  { id: 'throat_tightness', label: 'Throat tightness', system: 'throat' },
  { id: 'hoarse_voice', label: 'Hoarse voice', system: 'throat' },
  { id: 'trouble_swallowing', label: 'Trouble swallowing or speaking', system: 'throat' },
  { id: 'trouble_breathing', label: 'Trouble breathing', system: 'lungs' },
  { id: 'wheeze', label: 'Wheeze', system: 'lungs' },
  { id: 'repeated_cough', label: 'Repeated cough', system: 'lungs' },
  { id: 'chest_tightness', label: 'Chest tightness', system: 'lungs' },
  { id: 'faint', label: 'Faint, dizzy or floppy', system: 'heart' },
  { id: 'pale_or_blue', label: 'Pale or blue', system: 'heart' },
  { id: 'itchy_mouth', label: 'Itchy mouth', system: 'mouth' },
  { id: 'swollen_tongue', label: 'Swollen tongue or lips', system: 'mouth' },
  { id: 'itchy_skin', label: 'Itchy skin', system: 'skin' },
  { id: 'few_hives', label: 'A few hives', system: 'skin' },
  { id: 'swollen_face', label: 'Swollen face or eyes', system: 'skin' },
  { id: 'hives_all_over', label: 'Hives or redness all over', system: 'skin' },
  { id: 'mild_nausea', label: 'Mild nausea or stomach ache', system: 'gut' },
  { id: 'vomited_once', label: 'Vomited once, or one loose stool', system: 'gut' },
  { id: 'repeated_vomiting', label: 'Repeated vomiting or diarrhea', system: 'gut' },
  { id: 'severe_stomach_pain', label: 'Severe stomach pain', system: 'gut' },
  { id: 'runny_nose', label: 'Runny nose or sneezing', system: 'nose' },
  { id: 'confused', label: 'Confused, suddenly sleepy, or a sense of doom', system: 'other' },
];

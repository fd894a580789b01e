/** The names by which an action plan may ask for an antihistamine or an inhaler. A row is one drug. */
export const MEDICINE_NAMES: readonly (readonly string[])[] = [
  ['cetirizine', 'zyrtec', 'reactine', 'piriteze'],
  ['levocetirizine', 'xyzal'],
  ['loratadine', 'claritin', 'clarityn'],
  ['desloratadine', 'clarinex', 'aerius'],
  ['fexofenadine', 'allegra', 'telfast'],
  ['diphenhydramine', 'benadryl'],
  ['chlorphenamine', 'chlorpheniramine', 'piriton'],
  ['hydroxyzine', 'atarax'],
  ['bilastine', 'blexten'],
  ['rupatadine', 'rupall'],
  ['albuterol', 'salbutamol', 'ventolin', 'proair', 'proventil'],
  ['levalbuterol', 'xopenex'],
  ['terbutaline', 'bricanyl'],
];

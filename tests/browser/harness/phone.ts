import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { aChart, aClinicPlan, aMedication } from '@smidgen/dev/samples';

export async function signInFamily(phone, { account }) {
  await phone.press('I have an account');
  await phone.type('Email', account.email);
  await phone.type('Password', SEEDED_PASSWORD);
  await phone.press('I understand');
  await phone.press('Sign in');
  // The list shows, with its buttons, before its patients have arrived.
  await phone.see(/^Synced|^Add your first patient/);
}

/** Opens a linked Maya, who has a 0.15 mg injector, and returns her path in the portal. */
export async function openPatientHome(phone, admin, plan) {
  const clinicPlan = aClinicPlan({ medications: [aMedication()], ...plan });
  await signInFamily(phone, await addLinkedFamily(admin, [aChart({ clinicPlan })]));
  await phone.press('Maya');
  await phone.see('Log dose');
  return `/patients/${clinicPlan.linkId}`;
}

export async function linkMaya(phone, code) {
  await phone.press('Add patient');
  await phone.type('Name', 'Maya');
  await phone.pickDate('Date of birth', new Date(2019, 8, 14));
  await phone.press('My clinic gave me a code');
  await phone.type('Link code', code);
  await phone.press('Find my clinic');
  await phone.press('Yes, this is our clinic');
  await phone.press('Yes, the same person');
  await phone.press('No, not at the clinic');
  await phone.press('Skip for now');
  await phone.see('Log dose');
}

export async function setOffline(phone, offline) {
  const panel = phone.page.getByText('Dev panel');
  await panel.click();
  await phone.page.getByRole('checkbox', { name: 'Offline' }).setChecked(offline);
  await panel.click();
}

export const onPhone = (phone, text) => phone.page.getByText(text).filter({ visible: true });

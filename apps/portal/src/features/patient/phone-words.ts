import { PHONE_IN_USE_DAYS, listText, phoneLabel, type FamilyPhone } from '@smidgen/core';
import { formats } from '../../formats';

const CALL = 'Call if this can’t wait.';

/** By name, if each has one. */
function phonesText(phones: FamilyPhone[], unnamed: string): string {
  const areAllNamed = phones.every(({ name }) => name !== '');
  return areAllNamed ? listText(phones.map(({ name }) => phoneLabel(name, ''))) : unnamed;
}

function behindText({ lastSyncAt }: FamilyPhone, phones: FamilyPhone[]): string {
  const current = phones.filter((phone) => phone.hasCurrentPlan);
  const others = phonesText(current, current.length === 1 ? 'Another phone' : 'The other phones');
  const sentences = [
    lastSyncAt
      ? `It last synced ${formats.ago(lastSyncAt, new Date())}.`
      : 'It has not synced yet.',
    current.length > 0 && `${others} ${current.length === 1 ? 'has' : 'have'} it.`,
    CALL,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** A replaced phone stays signed in, under the same name as the new one. */
function withoutSharedNames(phones: FamilyPhone[]): FamilyPhone[] {
  return phones.map((phone) => {
    const isShared = phones.some((other) => other !== phone && other.name === phone.name);
    return isShared ? { ...phone, name: '' } : phone;
  });
}

export function phoneNoticeWords(familyPhones: FamilyPhone[]): { title: string; text: string } {
  const phones = withoutSharedNames(familyPhones);
  const behind = phones.filter((phone) => !phone.hasCurrentPlan);
  const [first] = behind;
  if (!first) {
    return {
      title: 'No phone is in use',
      text: `The family has signed out, or hasn’t opened the app for ${PHONE_IN_USE_DAYS} days. Call them about any change.`,
    };
  }
  if (behind.length > 1) {
    const which = phonesText(behind, `${behind.length} of the family’s phones`);
    return {
      title: `${which} do not have the current plan`,
      text: `Each gets it when it next syncs. ${CALL}`,
    };
  }
  const unnamed = phones.length === 1 ? 'The family’s phone' : 'One of the family’s phones';
  return {
    title: `${phoneLabel(first.name, unnamed)} does not have the current plan`,
    text: behindText(first, phones),
  };
}

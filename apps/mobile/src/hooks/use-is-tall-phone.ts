import { useWindowDimensions } from 'react-native';

const TALL_PHONE_HEIGHT = 780;

export function useIsTallPhone(): boolean {
  return useWindowDimensions().height >= TALL_PHONE_HEIGHT;
}
